import { getCallerName } from '@/domain/calls/callerId';
import { isRingingUser } from '@/domain/calls/ringAttempts';
import type { Call } from '@/domain/documents';
import type { StoreReader } from '@/services/store/StoreReader';
import type { RingStatus } from './callBackend';
import type { Ring } from './ring';

/** Returns what the stored `call` says about `ring`, or null if it is too old to say anything. */
export function getRingStatus(call: Call | null, ring: Ring, nowMs: number): RingStatus | null {
  if (!call?.ring) return null;
  if (call.ring.id !== ring.id) return call.ring.expires_at > ring.expiresAtMs ? 'ended' : null;
  if (call.ring.answered_by) return 'answered';
  if (call.ring.declined_user_ids.includes(ring.userId)) return 'declined';
  if (call.phase !== 'queued') return 'ended';
  return nowMs < call.ring.expires_at ? 'ringing' : null;
}

/** Returns the rings of the synced calls, so that an open app rings even if its push is lost. */
export async function listStoredRings(
  store: StoreReader,
  userId: string,
  nowMs: number,
): Promise<Ring[]> {
  const rings: Ring[] = [];
  for (const call of await store.list('calls', `WHERE data ->> 'status' = 'ringing'`)) {
    const { ring, number, customer_id: customerId } = call;
    if (!ring || !isRingingUser(call, ring.id, userId, nowMs)) continue;
    const organisation = await store.get('organisations', call.org_id);
    const line = await store.get('phone_lines', call.line_id);
    if (!organisation || !line) continue;
    const customer = customerId ? await store.get('customers', customerId) : null;
    const transferrer = ring.transferred_by ? await store.get('users', ring.transferred_by) : null;
    rings.push({
      id: ring.id,
      documentId: call.id,
      userId,
      line: { id: line.id, label: line.label, number: line.number },
      party: {
        customerId,
        number,
        displayName: getCallerName(number, customer, organisation.country),
      },
      transferredBy: transferrer?.name ?? null,
      isTest: false,
      token: null,
      timeoutMs: ring.expires_at - nowMs,
      expiresAtMs: ring.expires_at,
    });
  }
  return rings;
}
