import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/components/common/overlays/ActionSheet';
import { useCommand } from '@/components/session/useCommand';
import {
  markConversationRead,
  markConversationUnread,
  markNoReplyNeeded,
} from '@/domain/commands/texting/conversationCommands';
import type { Conversation } from '@/domain/documents';

/** The actions that move a conversation in and out of the Unread and Needs reply filters. */
export function useTriageActions(
  conversation: Conversation | null,
  onMarkUnread?: () => void,
): SheetAction[] {
  const { t } = useTranslation('inbox');
  const markRead = useCommand(markConversationRead);
  const markUnread = useCommand(markConversationUnread);
  const markAnswered = useCommand(markNoReplyNeeded);
  if (!conversation) return [];

  const input = {
    conversation_id: conversation.id,
    last_read_message_id: conversation.last_inbound_message_id,
  };
  const actions: SheetAction[] = [];
  if (conversation.unread_count > 0) {
    actions.push({
      label: t('actions.markRead'),
      icon: 'mail-open',
      onPress: () => markRead(input),
    });
  } else {
    actions.push({
      label: t('actions.markUnread'),
      icon: 'mail-unread',
      onPress() {
        onMarkUnread?.();
        void markUnread(input);
      },
    });
  }
  if (conversation.needs_reply) {
    actions.push({
      label: t('actions.noReplyNeeded'),
      icon: 'checkmark-done',
      tone: 'success',
      onPress: () => markAnswered(input),
    });
  }
  return actions;
}
