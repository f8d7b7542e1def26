import { ringPushSchema } from '@/domain/calls/ringPush';
import type { CallLine, CallParty } from './callState';

/** One attempt to ring this member, learned from a push or from the calls listener. */
export interface Ring {
  /** The `ring_attempt_id`. */
  id: string;
  documentId: string;
  userId: string;
  line: CallLine;
  party: CallParty;
  transferredBy: string | null;
  isTest: boolean;
  /** Null for a ring that was learned from the listener. */
  token: string | null;
  timeoutMs: number;
  /** On the server's clock. */
  expiresAtMs: number;
}

/** Returns null if `payload` is not a valid ring push. */
export function parseRingPush(payload: unknown): Ring | null {
  const { data: push } = ringPushSchema.safeParse(payload);
  if (!push) return null;
  return {
    id: push.ring_attempt_id,
    documentId: push.call_id,
    userId: push.user_id,
    line: { id: push.line_id, label: push.line_label, number: push.line_number },
    party: {
      customerId: push.customer_id || null,
      number: push.caller_number || null,
      displayName: push.caller_name,
    },
    transferredBy: push.transferred_by || null,
    isTest: push.type === 'test_ring',
    token: push.call_token || null,
    timeoutMs: Number(push.ring_timeout_s) * 1000,
    expiresAtMs: Number(push.expires_at),
  };
}
