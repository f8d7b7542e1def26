import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/components/common/overlays/ActionSheet';
import { useBlockNumbers } from '@/components/customers/useBlockNumbers';
import { useTriageActions } from '@/components/inbox/useTriageActions';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useDocument } from '@/components/session/useLocalQuery';
import { isAssistantEnabled } from '@/domain/assistant/assistantPolicy';
import { handBackConversation } from '@/domain/commands/texting/conversationCommands';
import type { PhoneLine } from '@/domain/documents';
import type { ConversationDetails } from '@/services/inbox/thread.queries';

/** The entries of the conversation header's menu. */
export function useConversationActions(
  { conversation, customer, number, restriction, isBlocked }: ConversationDetails,
  line: PhoneLine,
): SheetAction[] {
  const { t } = useTranslation(['inbox', 'customers']);
  const navigation = useNavigation();
  const { organisation } = useWorkspace();
  const { formatPhone } = useFormatters();
  const triageActions = useTriageActions(conversation, () => navigation.goBack());
  const handBack = useCommand(handBackConversation);
  const blockNumbers = useBlockNumbers();
  const lastCustomerText = useDocument('messages', conversation?.last_inbound_message_id ?? null);
  if (!customer) return [];

  const customerId = customer.id;
  const description = lastCustomerText?.body;
  const actions: SheetAction[] = [
    {
      label: t('actions.openCustomer'),
      icon: 'person',
      onPress: () => navigation.navigate('Customer', { customerId }),
    },
    {
      label: t('actions.book'),
      icon: 'calendar',
      tone: 'info',
      onPress: () => navigation.navigate('NewVisit', { customerId }),
    },
    {
      label: t('actions.createLead'),
      icon: 'person-add',
      onPress: () =>
        navigation.navigate('NewLead', { customerId, number, source: 'text', description }),
    },
    ...triageActions,
  ];
  const canUseAssistant = restriction === null && isAssistantEnabled(organisation, line);
  if (canUseAssistant && conversation && !conversation.ai_active) {
    actions.push({
      label: t('assistant.handBack'),
      icon: 'sparkles',
      tone: 'assistant',
      onPress: () =>
        handBack({
          conversation_id: conversation.id,
          last_read_message_id: conversation.last_inbound_message_id,
        }),
    });
  }
  actions.push({
    label: isBlocked ? t('customers:block.unblock') : t('customers:block.block'),
    icon: 'ban',
    isDestructive: !isBlocked,
    onPress: () =>
      blockNumbers({ name: formatPhone(number), numbers: [number], isBlocked: !isBlocked }),
  });
  return actions;
}
