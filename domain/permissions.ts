import type { DocumentTransaction } from './DocumentTransaction';
import { getLineAssignmentId } from './collections/lines';
import { getCollection, type CollectionDocument, type User } from './documents';
import { DomainError } from './errors';

export function assertOwner(document: { id: string; owner_id: string }, actor: User): void {
  if (document.owner_id !== actor.id) {
    throw new DomainError('not_owner', `User ${actor.id} does not own document ${document.id}`);
  }
}

export function assertAdmin(actor: User): void {
  if (actor.role !== 'admin') {
    throw new DomainError('not_admin', `User ${actor.id} has role ${actor.role}, expected admin`);
  }
}

export async function isAssignedToLine(
  transaction: DocumentTransaction,
  lineId: string,
  userId: string,
): Promise<boolean> {
  return (await transaction.get('line_assignments', getLineAssignmentId(lineId, userId))) !== null;
}

export async function assertAssignedToLine(
  transaction: DocumentTransaction,
  lineId: string,
  userId: string,
): Promise<void> {
  if (!(await isAssignedToLine(transaction, lineId, userId))) {
    throw new DomainError('line_not_assigned', `User ${userId} is not assigned to line ${lineId}`);
  }
}

export async function requireActiveUser(
  transaction: DocumentTransaction,
  userId: string,
): Promise<User> {
  const user = await transaction.get('users', userId);
  if (!user?.is_active) throw new DomainError('user_inactive', `User ${userId} is not active`);
  return user;
}

/** Returns `assigneeId`, or the id of `actor` if that user has been deactivated. */
export async function resolveActiveAssigneeId(
  transaction: DocumentTransaction,
  assigneeId: string,
  actor: User,
): Promise<string> {
  const assignee = await transaction.get('users', assigneeId);
  return assignee?.is_active ? assigneeId : actor.id;
}

/** The server's counterpart of the read rules in firestore.rules. */
export async function canReadDocument(
  transaction: DocumentTransaction,
  userId: string,
  { collection, document }: CollectionDocument,
): Promise<boolean> {
  switch (getCollection(collection).scope) {
    case 'organisation':
      return true;
    case 'user':
      return document.user_id === userId;
    case 'line':
      return isAssignedToLine(transaction, String(document.line_id), userId);
    case 'members':
      return Array.isArray(document.member_ids) && document.member_ids.includes(userId);
    case 'chat': {
      const chat = await transaction.get('team_chats', String(document.chat_id));
      return chat?.member_ids.includes(userId) ?? false;
    }
  }
}
