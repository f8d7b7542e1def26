import { isLastAdmin } from '@/domain/admin/deletionRules';
import type { User } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { requireActiveUser } from '@/domain/permissions';
import {
  changeRole,
  deactivateMember,
  inviteMember,
  reactivateMember,
  revokeSessions,
} from '@/domain/requests/admin';
import { deleteOwnAccount } from '@/domain/requests/profile';
import { HOUR_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { consumeRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import { deleteNotifications } from '@/functions/src/notifications/removalHooks';
import { handleAdminChange, runAdminTransaction } from './adminTransaction';
import { assertEmailAvailable, inviteUser } from './invitations';
import { assignLine, unassignLine } from './lineAssignments';
import { reassignOpenWork } from './reassignOpenWork';

const INVITATION_RATE_LIMIT: RateLimit = { name: 'invitation', maxCount: 200, windowMs: HOUR_MS };
const DELETED_ACCOUNT_NAME = 'Ex-teammate';

// Access is revoked only through the user document. The Auth user and its refresh tokens stay,
// because a phone must reach the server to receive `access_revoked` and erase its data.
export const teamHandlers = [
  handleRequest(inviteMember, async (context, { line_ids, ...fields }) => {
    await consumeRateLimit(context.server, INVITATION_RATE_LIMIT, context.actor.org_id);
    await runAdminTransaction(context, async ({ transaction }) => {
      const user = await inviteUser(transaction, fields);
      for (const lineId of line_ids) await assignLine(transaction, lineId, user.id);
    });
    return null;
  }),

  handleAdminChange(changeRole, async ({ transaction }, { user_id, role }) => {
    const user = await requireActiveUser(transaction, user_id);
    if (role !== 'admin') await assertNotLastAdmin(transaction, user);
    await transaction.update('users', user_id, { role });
  }),

  handleAdminChange(revokeSessions, ({ transaction }, { user_id }) =>
    transaction.update('users', user_id, { sessions_valid_after: transaction.nowMs }),
  ),

  handleAdminChange(deactivateMember, async ({ transaction, actor }, { user_id, successor_id }) => {
    await deactivateUser(transaction, user_id);
    await requireActiveUser(transaction, successor_id);
    transaction.recordEffect(reassignOpenWork, { user_id, successor_id, actor_id: actor.id });
  }),

  handleAdminChange(reactivateMember, async ({ transaction }, { user_id }) => {
    const user = await transaction.require('users', user_id);
    if (user.is_account_deleted)
      throw new DomainError('not_found', `User ${user_id} deleted their account`);
    if (user.is_active) return;
    await assertEmailAvailable(transaction, user.email);
    await transaction.update('users', user_id, { is_active: true });
  }),

  handleRequest(deleteOwnAccount, ({ server, actor }) =>
    runUserTransaction(server, actor, async (transaction) => {
      const { id } = actor;
      await deactivateUser(transaction, id);
      await transaction.update('users', id, {
        name: DELETED_ACCOUNT_NAME,
        email: '',
        is_account_deleted: true,
      });
      if (await transaction.get('preferences', id)) await transaction.delete('preferences', id);
      await deleteNotifications(transaction, { user_id: id });
      transaction.recordEffect(reassignOpenWork, { user_id: id, successor_id: null, actor_id: id });
      return null;
    }),
  ),
];

/** The write hook on `users` deletes the user's devices, which ends ringing and pushes. */
async function deactivateUser(transaction: ServerTransaction, userId: string): Promise<void> {
  await assertNotLastAdmin(transaction, await transaction.require('users', userId));
  // `sessions_valid_after` keeps earlier sign-ins revoked after a reactivation.
  await transaction.update('users', userId, {
    is_active: false,
    sessions_valid_after: transaction.nowMs,
  });
  for (const { line_id } of await transaction.find('line_assignments', { user_id: userId })) {
    await unassignLine(transaction, line_id, userId);
  }
}

/** Reads every admin in the transaction, so concurrent removals conflict and one is retried. */
async function assertNotLastAdmin(transaction: ServerTransaction, user: User): Promise<void> {
  if (isLastAdmin(user, await transaction.find('users', { role: 'admin' }))) {
    throw new DomainError('last_admin', `User ${user.id} is the only active admin`);
  }
}
