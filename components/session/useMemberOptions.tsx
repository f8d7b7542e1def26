import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import type { SheetOption } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from './contexts';
import { useTeammates } from './useTeammates';

/** Returns an OptionSheet option for each active member, with the user first. */
export function useMemberOptions(): SheetOption<string>[] {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const teammates = useTeammates();
  return [user, ...teammates].map(({ id, name }) => ({
    value: id,
    label: id === user.id ? t('you') : name,
    leading: <Avatar name={name} />,
  }));
}
