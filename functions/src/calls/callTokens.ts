import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import type { Server } from '@/functions/src/core/server';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';

const CALL_TOKENS_COLLECTION = 'call_tokens';
const TOKEN_LIFETIME_MS = MINUTE_MS;

interface Grant {
  call_id: string;
  line_id: string;
  user_id: string;
}

export type AnswerGrant = Grant & { action: 'answer'; ring_attempt_id: string };
export type DialGrant = Grant & { action: 'dial'; number: string };

/** What one INVITE may do. */
type CallGrant = AnswerGrant | DialGrant;

interface TokenRecord {
  org_id: string;
  grant: CallGrant;
  valid_until: number;
  /** The carrier's id of the SIP leg that used the token. */
  leg_id: string | null;
  expires_at: Date;
}

/** Returns a new token. Only its hash is stored, in a private document. */
export function issueCallToken(transaction: ServerTransaction, grant: CallGrant): string {
  const token = randomBytes(24).toString('hex');
  const record: TokenRecord = {
    org_id: transaction.orgId,
    grant,
    valid_until: transaction.nowMs + TOKEN_LIFETIME_MS,
    leg_id: null,
    expires_at: new Date(transaction.nowMs + DAY_MS),
  };
  transaction.setPrivate(CALL_TOKENS_COLLECTION, hashToken(token), record);
  return token;
}

export async function findTokenOrgId(server: Server, token: string): Promise<string | null> {
  const snapshot = await server.firestore
    .collection(CALL_TOKENS_COLLECTION)
    .doc(hashToken(token))
    .get();
  return snapshot.get('org_id') ?? null;
}

/** Returns null if `token` has expired or another leg has used it. A repeated webhook succeeds. */
export async function redeemCallToken(
  transaction: ServerTransaction,
  token: string,
  legId: string,
): Promise<CallGrant | null> {
  const id = hashToken(token);
  const record = await transaction.getPrivate<TokenRecord>(CALL_TOKENS_COLLECTION, id);
  if (!record || record.valid_until <= transaction.nowMs) return null;
  if (record.leg_id !== null && record.leg_id !== legId) return null;
  transaction.setPrivate(CALL_TOKENS_COLLECTION, id, { ...record, leg_id: legId });
  return record.grant;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
