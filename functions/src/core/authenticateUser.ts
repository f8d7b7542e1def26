import type { User } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { getDocument } from './documentReads';
import type { Server } from './server';

/** The facts of a verified ID token. */
export interface Credentials {
  userId: string;
  orgId: unknown;
  signedInAtMs: number;
}

/** Token claims outlive a change to the user, so the user document decides. */
export async function authenticateUser(
  server: Server,
  credentials: Credentials | null,
): Promise<User> {
  if (!credentials) throw new DomainError('session_expired', 'The request has no ID token');
  const user = await getDocument(server, 'users', credentials.userId);
  if (
    !user?.is_active ||
    user.org_id !== credentials.orgId ||
    credentials.signedInAtMs < user.sessions_valid_after
  ) {
    throw new DomainError('access_revoked', `The sign-in of user ${credentials.userId} is revoked`);
  }
  return user;
}
