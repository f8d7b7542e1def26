import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import type { SheetOption } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useTeammates } from '@/components/session/useTeammates';

/** Returns an OptionSheet option for each active member, with the user first. */
export function useTeammateOptions(): SheetOption<string>[] {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const teammates = useTeammates();
  return [user, ...teammates].map(({ id, name }) => ({
    value: id,
    label: id === user.id ? t('you') : name,
    leading: <Avatar name={name} />,
  }));
}
