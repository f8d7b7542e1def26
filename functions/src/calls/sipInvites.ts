import { isAssignedToLine } from '@/domain/permissions';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { claimCall } from './answering';
import { findTokenOrgId, redeemCallToken } from './callTokens';
import { dialCustomer } from './outgoingCalls';
import { REJECT_XML } from './voiceXml';

/** Returns the verbs for a phone's INVITE. Every phone shares the SIP account, so only the token authorizes. */
export async function receiveInvite(
  server: Server,
  legId: string,
  token: string | undefined,
): Promise<string> {
  const orgId = token ? await findTokenOrgId(server, token) : null;
  if (!token || !orgId) return REJECT_XML;

  return runSystemTransaction(server, orgId, async (transaction) => {
    const grant = await redeemCallToken(transaction, token, legId);
    if (!grant) return REJECT_XML;
    const [user, isAssigned] = await Promise.all([
      transaction.get('users', grant.user_id),
      isAssignedToLine(transaction, grant.line_id, grant.user_id),
      // Prefetched, which saves the next step a round trip.
      transaction.get('calls', grant.call_id),
    ]);
    if (!user?.is_active || !isAssigned) return REJECT_XML;
    return grant.action === 'answer'
      ? claimCall(transaction, grant, legId)
      : dialCustomer(transaction, grant, server.settings);
  });
}
