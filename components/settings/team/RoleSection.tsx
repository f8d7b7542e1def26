import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { SectionNote } from '@/components/settings/rows/SectionNote';
import { isLastAdmin } from '@/domain/admin/deletionRules';
import { roleSchema } from '@/domain/collections/organisation';
import type { User } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { changeRole } from '@/domain/requests/admin';

const ROLE_ICONS = { member: 'person', admin: 'key' } as const;

export function RoleSection({ member }: { member: User }): ReactElement {
  const { t } = useTranslation('settings');
  const { user, users } = useWorkspace();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const { send, isPending } = useRequest(changeRole);
  const isOnlyAdmin = isLastAdmin(member, users);

  async function selectRole(role: User['role']): Promise<void> {
    if (role === member.role) return;
    const isConfirmed = await confirm({
      title: t(`roles.${role}.confirmTitle`, { name: getFirstName(member.name) }),
      message: member.id === user.id ? t('roles.selfDemotion') : t(`roles.${role}.confirmMessage`),
      confirmLabel: t('roles.confirm'),
      icon: ROLE_ICONS[role],
    });
    if (isConfirmed) await send({ user_id: member.id, role });
  }

  return (
    <>
      <SectionHeader title={t('roles.title')} />
      <RowGroup>
        {roleSchema.options.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            icon={ROLE_ICONS[role]}
            tone="info"
            title={t(`roles.${role}.name`)}
            subtitle={t(`roles.${role}.description`)}
            isChecked={role === member.role}
            isDisabled={role !== member.role && (isOnlyAdmin || isPending || !isOnline)}
            onChange={() => selectRole(role)}
          />
        ))}
      </RowGroup>
      {isOnlyAdmin && <SectionNote>{t('errors.last_admin')}</SectionNote>}
    </>
  );
}
