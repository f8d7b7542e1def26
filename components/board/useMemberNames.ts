import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/session/contexts';
import { getFirstName } from '@/domain/names';

export interface MemberNames {
  getFullName(userId: string): string;
  /** The full name, or "You". */
  getDisplayName(userId: string): string;
  /** The first name, or "You". Null, for an action by the server, gives the app's name. */
  getShortName(userId: string | null): string;
}

export function useMemberNames(): MemberNames {
  const { t } = useTranslation(['common', 'board']);
  const { user, users } = useWorkspace();
  const getFullName = (userId: string): string =>
    users.find(({ id }) => id === userId)?.name ?? t('board:unknownTeammate');
  const getDisplayName = (userId: string): string =>
    userId === user.id ? t('you') : getFullName(userId);
  return {
    getFullName,
    getDisplayName,
    getShortName: (userId) => (userId ? getFirstName(getDisplayName(userId)) : t('appName')),
  };
}
