import { randomUUID } from 'node:crypto';
import { applyCallEvent, type CallEvent } from '@/domain/calls/callFlow';
import type { Call } from '@/domain/documents';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { listUserDevices } from '@/functions/src/push/listUserDevices';
import { loadCallContext } from './callContext';
import { createRingPushes, ringDevices } from './ringPushes';
import { renderCustomerVerbs } from './voiceXml';

const EXPIRY_BATCH_SIZE = 200;

export interface CallReference {
  orgId: string;
  callId: string;
}

/** Stores how `event` changes `call`, and returns the result. */
export async function storeCallEvent(
  transaction: ServerTransaction,
  call: Call,
  event: CallEvent,
  hasFallbackNumber = false,
): Promise<Call> {
  const changes = applyCallEvent(call, event, {
    nowMs: transaction.nowMs,
    hasFallbackNumber,
    newAttemptId: randomUUID(),
  });
  return Object.keys(changes).length === 0 ? call : transaction.update('calls', call.id, changes);
}

/** For an event after which the carrier needs no further verbs. */
export async function recordCallEvent(
  server: Server,
  { orgId, callId }: CallReference,
  event: CallEvent,
): Promise<void> {
  await runSystemTransaction(server, orgId, async (transaction) =>
    storeCallEvent(transaction, await transaction.require('calls', callId), event),
  );
}

/** Records `event`, rings the target of a transfer, and returns the next verbs for the customer's leg. */
export async function routeCustomer(
  server: Server,
  { orgId, callId }: CallReference,
  event: CallEvent,
): Promise<string> {
  const { context, pushes } = await runSystemTransaction(server, orgId, async (transaction) => {
    const previous = await loadCallContext(transaction, callId, server.settings);
    const call = await storeCallEvent(
      transaction,
      previous.call,
      event,
      previous.fallbackNumber !== null,
    );
    const current = { ...previous, call };
    const hasNewAttempt = call.ring?.id !== previous.call.ring?.id;
    return {
      context: current,
      pushes: hasNewAttempt ? await createRingPushes(transaction, current) : [],
    };
  });
  const devices = await listUserDevices(
    server,
    pushes.map((push) => push.user_id),
  );
  await ringDevices(server, devices, pushes);
  return renderCustomerVerbs(server.settings, context);
}

/** Ends the calls whose last webhook never arrived. */
export async function endExpiredCalls(server: Server): Promise<void> {
  const calls = await queryDocuments(server, 'calls', (query) =>
    query.where('phase_expires_at', '<=', server.getNowMs()).limit(EXPIRY_BATCH_SIZE),
  );
  for (const call of calls)
    await recordCallEvent(server, { orgId: call.org_id, callId: call.id }, { type: 'expired' });
}
