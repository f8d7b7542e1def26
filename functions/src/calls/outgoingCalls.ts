import type { z } from 'zod';
import { enterPhase } from '@/domain/calls/callPhases';
import { findOrCreateCustomer } from '@/domain/customers/customerLookup';
import { DomainError } from '@/domain/errors';
import { assertAssignedToLine } from '@/domain/permissions';
import type { startOutgoingCall } from '@/domain/requests/calls';
import { HOUR_MS } from '@/domain/time';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import type { Settings } from '@/functions/src/settings';
import { issueCallToken, type DialGrant } from './callTokens';
import { getDestinationRestriction } from './destinations';
import { findSipAccount } from './sipAccount';
import { REJECT_XML, renderOutgoingVerbs } from './voiceXml';

/** Bounds what a stolen sign-in can cost. */
const OUTGOING_CALL_LIMIT = { name: 'outgoing_call', maxCount: 120, windowMs: HOUR_MS };

export async function authorizeOutgoingCall(
  { server, actor }: RequestContext,
  input: z.output<typeof startOutgoingCall.input>,
): Promise<z.input<typeof startOutgoingCall.output>> {
  const account = findSipAccount(server.settings);
  if (!account) throw new DomainError('voice_not_configured', 'settings.voice is not set');
  await consumeRateLimit(server, OUTGOING_CALL_LIMIT, actor.id);

  const token = await runUserTransaction(server, actor, async (transaction) => {
    const [line, { country }] = await Promise.all([
      transaction.require('phone_lines', input.line_id),
      transaction.require('organisations', actor.org_id),
      assertAssignedToLine(transaction, input.line_id, actor.id),
    ]);
    const restriction =
      input.number === line.number
        ? 'destination_own_line'
        : getDestinationRestriction(input.number, country, server.settings);
    if (restriction) throw new DomainError(restriction, `number is restricted: ${restriction}`);
    return issueCallToken(transaction, { ...input, action: 'dial', user_id: actor.id });
  });
  return { token, account };
}

/** Takes both numbers from the server's own documents, whatever the phone put in its INVITE. */
export async function dialCustomer(
  transaction: ServerTransaction,
  { call_id: callId, line_id, user_id, number }: DialGrant,
  settings: Settings,
): Promise<string> {
  const line = await transaction.require('phone_lines', line_id);
  let call = await transaction.get('calls', callId);
  if (!call) {
    const customer = await findOrCreateCustomer(transaction, callId, { name: '', phone: number });
    call = await transaction.create('calls', callId, {
      ...enterPhase('dialing', transaction.nowMs),
      line_id,
      user_id,
      number,
      customer_id: customer.id,
      direction: 'out',
      status: 'ringing',
      started_at: transaction.nowMs,
    });
  }
  const isGrantedCall =
    call.phase === 'dialing' && call.user_id === user_id && call.number === number;
  return isGrantedCall ? renderOutgoingVerbs(settings, call, line.number, number) : REJECT_XML;
}
