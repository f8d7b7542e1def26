import type { z } from 'zod';
import { isRingingUser } from '@/domain/calls/ringAttempts';
import { DomainError } from '@/domain/errors';
import { assertAssignedToLine } from '@/domain/permissions';
import type { getRingToken } from '@/domain/requests/calls';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import { storeCallEvent } from './callEvents';
import { issueCallToken, type AnswerGrant } from './callTokens';
import { REJECT_XML, renderAnswerVerbs } from './voiceXml';

type RingAttemptInput = z.output<typeof getRingToken.input>;

/** For a phone that learned of the call from its listener, without the push. */
export function issueRingToken(
  { server, actor }: RequestContext,
  input: RingAttemptInput,
): Promise<string> {
  return runUserTransaction(server, actor, async (transaction) => {
    const call = await transaction.require('calls', input.call_id);
    await assertAssignedToLine(transaction, call.line_id, actor.id);
    if (!isRingingUser(call, input.ring_attempt_id, actor.id, transaction.nowMs)) {
      throw new DomainError(
        'call_ended',
        `Ring attempt ${input.ring_attempt_id} is not ringing user ${actor.id}`,
      );
    }
    return issueCallToken(transaction, {
      ...input,
      action: 'answer',
      line_id: call.line_id,
      user_id: actor.id,
    });
  });
}

export async function declineRing(
  { server, actor }: RequestContext,
  input: RingAttemptInput,
): Promise<null> {
  await runUserTransaction(server, actor, async (transaction) => {
    const call = await transaction.require('calls', input.call_id);
    await storeCallEvent(transaction, call, {
      type: 'declined',
      attemptId: input.ring_attempt_id,
      userId: actor.id,
    });
  });
  return null;
}

/** The first leg to claim the call is bridged to the caller; every other is rejected. */
export async function claimCall(
  transaction: ServerTransaction,
  grant: AnswerGrant,
  legId: string,
): Promise<string> {
  const call = await storeCallEvent(
    transaction,
    await transaction.require('calls', grant.call_id),
    {
      type: 'claimed',
      attemptId: grant.ring_attempt_id,
      userId: grant.user_id,
      legId,
    },
  );
  const isAnsweredLeg = call.phase === 'connected' && call.ring?.answered_leg_id === legId;
  return isAnsweredLeg ? renderAnswerVerbs(call) : REJECT_XML;
}
