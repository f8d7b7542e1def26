import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { User } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { getFirstName } from '@/domain/names';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { getDocument } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';

export const sendInvitationMail = defineEffect({
  name: 'sendInvitationMail',
  payload: z.object({ user_id: idSchema }),
  async run({ server, orgId }, { user_id }) {
    const user = await getDocument(server, 'users', user_id);
    const organisation = await getDocument(server, 'organisations', orgId);
    if (!user?.is_active || !organisation) return;
    await server.mailer.sendMail({
      to: user.email,
      subject: `Join ${organisation.name} on Porchline`,
      text: [
        `Hi ${getFirstName(user.name)},`,
        `You’ve been added to ${organisation.name} on Porchline, the app for your team’s customer calls, texts and visits.`,
        `Install Porchline on your phone and sign in with ${user.email}. We’ll email you a code, so there’s no password to remember.`,
      ].join('\n\n'),
    });
  },
});

/** Creates an active user and records the invitation mail. */
export async function inviteUser(
  transaction: ServerTransaction,
  fields: Pick<User, 'name' | 'email' | 'role'>,
): Promise<User> {
  const [existingUser] = await transaction.find('users', { email: fields.email });
  if (existingUser) {
    const code = existingUser.is_active ? 'email_on_team' : 'email_deactivated';
    throw new DomainError(code, `email belongs to user ${existingUser.id}`);
  }
  await assertEmailAvailable(transaction, fields.email);
  const user = await transaction.create('users', randomUUID(), fields);
  transaction.recordEffect(sendInvitationMail, { user_id: user.id });
  return user;
}

/** Sign-in finds the organisation by `email`, so it belongs to one active user in all of them. */
export async function assertEmailAvailable(
  transaction: ServerTransaction,
  email: string,
): Promise<void> {
  if (await transaction.existsInAnyOrganisation('users', { email, is_active: true })) {
    throw new DomainError(
      'email_in_use',
      'email belongs to an active user of another organisation',
    );
  }
}
