import type { z } from 'zod';
import type { Call } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { isAssignedToLine } from '@/domain/permissions';
import type { transferCall } from '@/domain/requests/calls';
import { SECOND_MS } from '@/domain/time';
import { getAccountUrl, getCarrierAuthorization } from '@/functions/src/carrier/messagesApi';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import { listUserDevices } from '@/functions/src/push/listUserDevices';
import type { Settings } from '@/functions/src/settings';
import { getCallUrl } from './voiceXml';

const REDIRECT_TIMEOUT_MS = 5 * SECOND_MS;

/** Stores the target, who rings once the customer is off the member's leg. */
export async function requestTransfer(
  { server, actor }: RequestContext,
  { call_id: callId, user_id: targetId }: z.output<typeof transferCall.input>,
): Promise<null> {
  const devices = await listUserDevices(server, [targetId]);
  const call = await runUserTransaction(server, actor, async (transaction) => {
    const { phase, user_id, line_id } = await transaction.require('calls', callId);
    if (phase !== 'connected' || user_id !== actor.id) {
      throw new DomainError('call_ended', `User ${actor.id} is not connected to call ${callId}`);
    }
    const isAssigned = await isAssignedToLine(transaction, line_id, targetId);
    const isSilenced =
      isAssigned && (await transaction.get('preferences', targetId))?.do_not_disturb;
    if (targetId === actor.id || !isAssigned || isSilenced || devices.length === 0) {
      throw new DomainError(
        'transfer_unavailable',
        `User ${targetId} cannot be rung on line ${line_id}`,
      );
    }
    return transaction.update('calls', callId, { transfer_to: targetId });
  });

  // A customer who came through the queue returns to our webhook when the member hangs up.
  if (call.ring) return null;
  try {
    await redirectDialedLeg(server.settings, call);
    return null;
  } catch (error) {
    await runUserTransaction(server, actor, (transaction) =>
      transaction.update('calls', callId, { transfer_to: null }),
    );
    throw new DomainError(
      'transfer_failed',
      `The carrier did not redirect call ${callId}: ${String(error)}`,
    );
  }
}

/** A dialled customer would be disconnected with the member's leg, so the carrier must move them first. */
async function redirectDialedLeg(settings: Settings, call: Call): Promise<void> {
  const legId = encodeURIComponent(call.dialed_leg_id ?? '');
  const response = await fetch(`${getAccountUrl(settings.carrier)}/Calls/${legId}.json`, {
    method: 'POST',
    headers: {
      Authorization: getCarrierAuthorization(settings.carrier),
    },
    body: new URLSearchParams({ Url: getCallUrl(settings, call, 'redirected') }),
    signal: AbortSignal.timeout(REDIRECT_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
}
