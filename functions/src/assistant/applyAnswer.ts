import { createGeneratedLead } from '@/domain/board/createGeneratedLead';
import { findOpenCard } from '@/domain/board/findOpenCard';
import { resolveCustomer } from '@/domain/customers/customerLookup';
import type { Conversation } from '@/domain/documents';
import { queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { notifyLineMembers } from '@/functions/src/notifications/notifyUsers';
import { HISTORY_DURATION_MS, getAssistantState, setAssistantState } from './assistantState';
import { handOverConversation } from './handOver';
import type { AssistantAnswer } from './prompt';

/** Fixed, so that a model never advises on an emergency. */
const HANDOVER_TEXTS = {
  person_requested: 'I have passed this to our team. A person will reply here.',
  emergency:
    'I have alerted our team. If anyone is in danger, get to safety and call your emergency number now.',
};

/** Each of the customer's texts gets at most one reply. */
export function getReplyId(conversation: Conversation): string {
  return `${conversation.last_inbound_message_id}_reply`;
}

/** Queues the assistant's reply, creates its lead and hands over, as `answer` requires. */
export async function applyAnswer(
  transaction: ServerTransaction,
  conversation: Conversation,
  answer: AssistantAnswer,
): Promise<void> {
  const organisation = await transaction.require('organisations', transaction.orgId);
  const state = await getAssistantState(transaction, conversation.id);
  const disclosure =
    state.reply_count === 0 ? `This is the automated assistant at ${organisation.name}. ` : '';
  const text = answer.handover === 'none' ? answer.reply : HANDOVER_TEXTS[answer.handover];
  const needsFollowUp = conversation.needs_follow_up || answer.needs_follow_up;
  await queueOutboundMessage(transaction, {
    id: getReplyId(conversation),
    line_id: conversation.line_id,
    number: conversation.number,
    author: 'ai',
    body: `${disclosure}${text}`,
    isInterim: needsFollowUp || answer.handover !== 'none',
  });
  await transaction.update('conversations', conversation.id, { needs_follow_up: needsFollowUp });

  // The model repeats the details for as long as they are in its history.
  const hasRecentLead = transaction.nowMs - (state.lead_created_at ?? 0) < HISTORY_DURATION_MS;
  const hasNewLead = !hasRecentLead && (await recordLead(transaction, conversation, answer));
  setAssistantState(transaction, conversation.id, {
    ...state,
    reply_count: state.reply_count + 1,
    lead_created_at: hasNewLead ? transaction.nowMs : state.lead_created_at,
  });
  if (answer.handover !== 'none') {
    await handOverConversation(transaction, conversation, answer.handover);
  }
}

/** Returns whether the customer now has an open Sales card. It never overwrites what the team has saved. */
async function recordLead(
  transaction: ServerTransaction,
  conversation: Conversation,
  { name, address, need }: AssistantAnswer,
): Promise<boolean> {
  if (!name || !address || !need) return false;
  const savedCustomer = await resolveCustomer(transaction, conversation.customer_id);
  const customer = await transaction.update('customers', savedCustomer.id, {
    name: savedCustomer.name || name,
    address: savedCustomer.address || address,
  });
  const openCard = await findOpenCard(transaction, customer.id, 'sales');
  const card =
    openCard ??
    (await createGeneratedLead(transaction, {
      id: `${conversation.last_inbound_message_id}_lead`,
      customer,
      title: need,
      description: `Name: ${name}\nAddress: ${address}\nNeed: ${need}`,
      source: 'assistant',
    }));
  if (!card) return false;
  await notifyLineMembers(transaction, conversation.line_id, {
    kind: 'lead',
    target_type: 'card',
    target_id: card.id,
    title: `New ${openCard ? 'request' : 'lead'} from the AI assistant: ${customer.name}`,
    body: need,
    key: `lead_${card.id}`,
  });
  return true;
}
