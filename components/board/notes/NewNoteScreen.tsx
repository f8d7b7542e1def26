import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSearchResults } from '@/components/board/CardSearchResults';
import { SearchField } from '@/components/common/forms/SearchField';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import type { ScreenProps } from '@/components/navigation/routes';

/** Chooses a card, then opens its notes with the composer focused. */
export function NewNoteScreen({ navigation }: ScreenProps<'NewNote'>): ReactElement {
  const { t } = useTranslation('board');
  const [text, setText] = useState('');
  return (
    <FormScreen
      header={
        <PlainHeader title={t('notes.new')} subtitle={t('notes.chooseCard')}>
          <SearchField value={text} onChangeText={setText} placeholder={t('filter.search')} />
        </PlainHeader>
      }
    >
      <CardSearchResults
        text={text}
        onSelect={(card) =>
          navigation.replace('Card', { cardId: card.id, shouldFocusComposer: true })
        }
        emptyAction={{
          label: t('form.newLead'),
          icon: 'add',
          onPress: () => navigation.replace('NewLead'),
        }}
      />
    </FormScreen>
  );
}
