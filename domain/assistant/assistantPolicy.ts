import type { Conversation, Organisation, PhoneLine } from '@/domain/documents';
import { DAY_MS } from '@/domain/time';

/** The entry of `paid_features` that the assistant needs. */
export const ASSISTANT_FEATURE = 'ai_assistant';

const PAUSE_DURATION_MS = DAY_MS;

type AssistantState = Pick<Conversation, 'ai_active' | 'ai_paused_at'>;

export function isAssistantEnabled(organisation: Organisation, line: PhoneLine): boolean {
  return line.ai_enabled && organisation.paid_features.includes(ASSISTANT_FEATURE);
}

/** True for 24 hours after a member wrote or took over, or the assistant handed over. */
export function isAssistantPaused({ ai_paused_at }: AssistantState, nowMs: number): boolean {
  return ai_paused_at !== null && nowMs - ai_paused_at < PAUSE_DURATION_MS;
}

export function getTakeOverChanges(nowMs: number): AssistantState {
  return { ai_active: false, ai_paused_at: nowMs };
}
