import { getCallerName } from '@/domain/calls/callerId';
import { RING_TIMEOUT_MS } from '@/domain/calls/callPhases';
import type { RingPush } from '@/domain/calls/ringPush';
import type { Device } from '@/domain/documents';
import { SECOND_MS } from '@/domain/time';
import type { Server } from '@/functions/src/core/server';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { sendRingPushes } from '@/functions/src/push/sendRingPushes';
import type { CallContext } from './callContext';
import { issueCallToken } from './callTokens';

/** Returns a push, with a token of its own, for each member whom the call's ring attempt rings. */
export async function createRingPushes(
  transaction: ServerTransaction,
  { call, line, organisation }: CallContext,
): Promise<RingPush[]> {
  const { ring } = call;
  if (!ring) return [];
  const customer = call.customer_id ? await transaction.get('customers', call.customer_id) : null;
  const transferrer = ring.transferred_by
    ? await transaction.get('users', ring.transferred_by)
    : null;

  return ring.user_ids.map((userId) => {
    const ids = { call_id: call.id, ring_attempt_id: ring.id, line_id: line.id, user_id: userId };
    return {
      ...ids,
      type: 'ring',
      line_label: line.label,
      line_number: line.number,
      customer_id: call.customer_id ?? '',
      caller_number: call.number ?? '',
      caller_name: getCallerName(call.number, customer, organisation.country),
      transferred_by: transferrer?.name ?? '',
      call_token: issueCallToken(transaction, { ...ids, action: 'answer' }),
      ring_timeout_s: String(RING_TIMEOUT_MS / SECOND_MS),
      expires_at: String(ring.expires_at),
    };
  });
}

/** Sends each member's push to every one of their `devices`. */
export async function ringDevices(
  server: Server,
  devices: Device[],
  pushes: RingPush[],
): Promise<void> {
  const rings = pushes.flatMap((payload) =>
    devices
      .filter((device) => device.user_id === payload.user_id)
      .map((device) => ({ device, payload })),
  );
  await sendRingPushes(server, rings);
}
