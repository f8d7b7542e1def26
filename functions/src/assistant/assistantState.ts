import { isAssistantEnabled } from '@/domain/assistant/assistantPolicy';
import type { Conversation } from '@/domain/documents';
import { findSendRestriction } from '@/domain/texting/sendRestriction';
import { DAY_MS, getDay } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';

const STATES_COLLECTION = 'assistant_states';

/** How far back the assistant reads a conversation. */
export const HISTORY_DURATION_MS = 7 * DAY_MS;

/** What the assistant has done in one conversation. A private document. */
export interface AssistantState {
  org_id: string;
  /** The day that `reply_count` covers. */
  day: string;
  reply_count: number;
  lead_created_at: number | null;
}

export async function getAssistantState(
  transaction: ServerTransaction,
  conversationId: string,
): Promise<AssistantState> {
  const { timezone } = await transaction.require('organisations', transaction.orgId);
  const stored = await transaction.getPrivate<AssistantState>(STATES_COLLECTION, conversationId);
  const day = getDay(transaction.nowMs, timezone);
  return {
    org_id: transaction.orgId,
    day,
    reply_count: stored?.day === day ? stored.reply_count : 0,
    lead_created_at: stored?.lead_created_at ?? null,
  };
}

export function setAssistantState(
  transaction: ServerTransaction,
  conversationId: string,
  state: AssistantState,
): void {
  transaction.setPrivate(STATES_COLLECTION, conversationId, state);
}

/** True if the line has the assistant and the customer may be texted. */
export async function canAssistantText(
  transaction: ServerTransaction,
  conversation: Conversation,
): Promise<boolean> {
  const organisation = await transaction.require('organisations', transaction.orgId);
  const line = await transaction.get('phone_lines', conversation.line_id);
  if (!line || !isAssistantEnabled(organisation, line)) return false;
  return (await findSendRestriction(transaction, conversation.number)) === null;
}
