import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/components/session/contexts';
import { getFirstName } from '@/domain/names';

interface TeammateNames {
  getFullName(userId: string | null): string;
  /** "You", or the teammate's first name. */
  getShortName(userId: string | null): string;
}

export function useTeammateNames(): TeammateNames {
  const { t } = useTranslation(['tasks', 'common']);
  const { user, users } = useWorkspace();
  const findName = (userId: string | null): string =>
    users.find(({ id }) => id === userId)?.name ?? '';
  return {
    getFullName: (userId) => findName(userId) || t('todo.formerTeammate'),
    getShortName: (userId) =>
      userId === user.id
        ? t('common:you')
        : getFirstName(findName(userId)) || t('todo.formerTeammate'),
  };
}
