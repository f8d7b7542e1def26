import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { EmptyState } from '@/components/common/states/EmptyState';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { AdminLayout } from '@/components/settings/AdminLayout';
import { MemberHeader } from '@/components/settings/rows/MemberHeader';
import type { User } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { reactivateMember } from '@/domain/requests/admin';
import type { AdminSettings } from '@/services/admin/admin.queries';
import { AccessSection } from './AccessSection';
import { MemberLinesSection } from './MemberLinesSection';
import { RoleSection } from './RoleSection';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation('settings');
  const member = useWorkspace().users.find(
    (user) => user.id === route.params.userId && !user.is_account_deleted,
  );
  const title = t('member.title');

  function renderSections({ memberIdsByLineId }: AdminSettings): ReactElement | undefined {
    if (!member) return undefined;
    if (!member.is_active) return <DeactivatedMemberState member={member} />;
    return (
      <>
        <RoleSection member={member} />
        <MemberLinesSection member={member} memberIdsByLineId={memberIdsByLineId} />
        <AccessSection member={member} />
      </>
    );
  }

  return (
    <AdminLayout
      header={
        member ? <MemberHeader title={title} member={member} /> : <GradientHeader title={title} />
      }
    >
      {renderSections}
    </AdminLayout>
  );
}

function DeactivatedMemberState({ member }: { member: User }): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const { send, isPending } = useRequest(reactivateMember);
  return (
    <EmptyState
      illustration="locked"
      title={t('member.deactivatedTitle', { name: getFirstName(member.name) })}
      message={t(`member.deactivatedMessage.${member.role}`)}
      action={{
        label: t('member.reactivate'),
        isLoading: isPending,
        isDisabled: !isOnline,
        onPress: () => send({ user_id: member.id }),
      }}
    />
  );
}
