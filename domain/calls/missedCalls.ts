import type { Call } from '@/domain/documents';

export const MISSED_STATUSES: Call['status'][] = ['missed', 'voicemail'];

export const UNRETURNED_FIELDS = {
  returned_at: null,
  returned_by: null,
  returned_message_id: null,
} satisfies Partial<Call>;

export function isMissedCall(call: Pick<Call, 'status'>): boolean {
  return MISSED_STATUSES.includes(call.status);
}

export function isUnreturnedCall(call: Pick<Call, 'status' | 'returned_at'>): boolean {
  return isMissedCall(call) && call.returned_at === null;
}
