import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useCommand } from '@/components/session/useCommand';
import { takeOverConversation } from '@/domain/commands/texting/conversationCommands';
import type { ConversationDetails } from '@/services/inbox/thread.queries';
import { NameCustomerSheet } from './NameCustomerSheet';

export function ConversationBanners({ details }: { details: ConversationDetails }): ReactElement {
  const { conversation, customer } = details;
  const { t } = useTranslation('inbox');
  const takeOver = useCommand(takeOverConversation);
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      {conversation?.ai_active && (
        <Banner
          isFullWidth
          tone="assistant"
          title={t('assistant.title')}
          message={t('assistant.message')}
          action={{
            label: t('assistant.takeOver'),
            onPress: () => takeOver({ conversation_id: conversation.id }),
          }}
        />
      )}
      {conversation?.handover_reason && (
        <Banner
          isFullWidth
          tone={conversation.handover_reason === 'emergency' ? 'danger' : 'warning'}
          title={t(`assistant.handover.${conversation.handover_reason}`)}
          message={t('assistant.handoverMessage')}
        />
      )}
      {customer?.name === '' && (
        <Banner
          isFullWidth
          tone="accent"
          icon="person-circle"
          title={t('naming.banner')}
          action={{ label: t('naming.action'), onPress: () => setIsNaming(true) }}
        />
      )}
      {customer && (
        <NameCustomerSheet
          customer={customer}
          isVisible={isNaming}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
