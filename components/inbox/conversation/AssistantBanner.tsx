import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useCommand } from '@/components/session/useCommand';
import { takeOverConversation } from '@/domain/commands/texting/conversationCommands';
import type { Conversation } from '@/domain/documents';

export function AssistantBanner({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { id, ai_active, handover_reason } = conversation;
  const { t } = useTranslation('inbox');
  const takeOver = useCommand(takeOverConversation);
  if (ai_active) {
    return (
      <Banner
        isFullWidth
        tone="assistant"
        title={t('assistant.title')}
        message={t('assistant.message')}
        action={{
          label: t('assistant.takeOver'),
          onPress: () => takeOver({ conversation_id: id }),
        }}
      />
    );
  }
  if (!handover_reason) return null;
  return (
    <Banner
      isFullWidth
      tone={handover_reason === 'emergency' ? 'danger' : 'warning'}
      title={t(`assistant.handover.${handover_reason}`)}
      message={t('assistant.handoverMessage')}
    />
  );
}
