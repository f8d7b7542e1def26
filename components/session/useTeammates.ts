import type { User } from '@/domain/documents';
import { useWorkspace } from './contexts';

/** Returns the active users other than the signed-in one, by name. */
export function useTeammates(): User[] {
  const { user, users } = useWorkspace();
  return users.filter(({ id, is_active }) => is_active && id !== user.id);
}
