import type { User } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { i18n } from '@/i18n/i18n';
import type { Workspace } from '@/services/auth/workspace.queries';

export type Team = Pick<Workspace, 'user' | 'users'>;

export function findMember(userId: string | null, { users }: Team): User | undefined {
  return users.find(({ id }) => id === userId);
}

export function getFullName(userId: string | null, team: Team): string {
  return findMember(userId, team)?.name ?? i18n.t('formerTeammate');
}

/** The full name, or "You". */
export function getDisplayName(userId: string | null, team: Team): string {
  return userId === team.user.id ? i18n.t('you') : getFullName(userId, team);
}

/** The first name, or "You". */
export function getShortName(userId: string | null, team: Team): string {
  if (userId === team.user.id) return i18n.t('you');
  const member = findMember(userId, team);
  return member ? getFirstName(member.name) : i18n.t('formerTeammate');
}
