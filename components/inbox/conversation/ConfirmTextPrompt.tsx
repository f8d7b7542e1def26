import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { ThreadText } from '@/services/inbox/threadTexts';
import { useDiscardText } from './useDiscardText';
import { useRetryText } from './useRetryText';

/** Asks whether a time-sensitive text that waited too long should still be sent. */
export function ConfirmTextPrompt({ text }: { text: ThreadText }): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const retryText = useRetryText();
  const discardText = useDiscardText();
  return (
    <View className="mb-1 max-w-[292px] gap-1 self-end rounded-bubble bg-warning-subtle px-3.5 pb-1.5 pt-3">
      <AppText variant="footnote" weight="medium" color="warning">
        {t('conversation.confirmationReason')}
      </AppText>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Button
          label={t('common:actions.discard')}
          variant="outlined"
          tone="danger"
          size="compact"
          onPress={() => discardText(text.id)}
        />
        <Button label={t('actions.sendAnyway')} size="compact" onPress={() => retryText(text)} />
      </View>
    </View>
  );
}
