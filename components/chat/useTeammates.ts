import { useWorkspace } from '@/components/session/contexts';
import type { User } from '@/domain/documents';

/** Returns the active users other than the signed-in one, by name. */
export function useTeammates(): User[] {
  const { user, users } = useWorkspace();
  return users.filter(({ id, is_active }) => is_active && id !== user.id);
}
