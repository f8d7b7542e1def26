import { useWorkspace } from './contexts';
import { getDisplayName, getFullName, getShortName } from './memberNames';

interface MemberNames {
  getFullName(userId: string | null): string;
  /** The full name, or "You". */
  getDisplayName(userId: string | null): string;
  /** The first name, or "You". */
  getShortName(userId: string | null): string;
}

export function useMemberNames(): MemberNames {
  const team = useWorkspace();
  return {
    getFullName: (userId) => getFullName(userId, team),
    getDisplayName: (userId) => getDisplayName(userId, team),
    getShortName: (userId) => getShortName(userId, team),
  };
}
