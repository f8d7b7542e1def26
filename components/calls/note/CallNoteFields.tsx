import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/forms/TextField';
import { Icon } from '@/components/common/Icon';
import { OptionSheet, type SheetOption } from '@/components/common/overlays/OptionSheet';
import { TextSpan } from '@/components/common/TextSpan';
import { LONG_TEXT_MAX_LENGTH } from '@/domain/fields';
import type { CallNote } from './useCallNote';

export function CallNoteFields({ note }: { note: CallNote }): ReactElement {
  const { t } = useTranslation('calls');
  const [isChoosingCard, setIsChoosingCard] = useState(false);
  const cardOptions = note.openCards.map(({ id, title, stage }): SheetOption<string | null> => ({
    value: id,
    label: title,
    subtitle: stage.name,
    icon: 'board',
    tone: 'info',
  }));

  return (
    <View>
      <TextField
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        maxLength={LONG_TEXT_MAX_LENGTH}
        value={note.text}
        onChangeText={note.setText}
      />
      {cardOptions.length > 0 && (
        <View className="-mb-2 flex-row items-center gap-1.5">
          <Icon name={note.card ? 'board' : 'call'} size={16} />
          <AppText variant="footnote" color="textSecondary" numberOfLines={2} className="flex-1">
            {t('note.savesTo')}{' '}
            <TextSpan weight="semibold" color="textPrimary">
              {note.card?.title ?? t('note.historyOnly')}
            </TextSpan>
          </AppText>
          <Button
            label={t('note.change')}
            variant="text"
            size="compact"
            onPress={() => setIsChoosingCard(true)}
          />
        </View>
      )}
      <OptionSheet
        title={t('note.chooseCard')}
        isVisible={isChoosingCard}
        onClose={() => setIsChoosingCard(false)}
        options={[
          ...cardOptions,
          { value: null, label: t('note.noCard'), icon: 'call', tone: 'neutral' },
        ]}
        value={note.card?.id ?? null}
        onChange={note.selectCard}
      />
    </View>
  );
}
