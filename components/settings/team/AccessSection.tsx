import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/common/indicators/Spinner';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useWorkspace } from '@/components/session/contexts';
import { useRequest } from '@/components/session/useRequest';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { User } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { revokeSessions } from '@/domain/requests/admin';
import { DeactivateSheet } from './DeactivateSheet';

export function AccessSection({ member }: { member: User }): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useWorkspace();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const { send, isPending } = useRequest(revokeSessions);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const isSelf = member.id === user.id;
  const name = getFirstName(member.name);

  async function signOutEverywhere(): Promise<void> {
    const isConfirmed = await confirm({
      title: isSelf ? t('access.signOutSelfTitle') : t('access.signOutTitle', { name }),
      message: t(isSelf ? 'access.signOutSelfMessage' : 'access.signOutMessage'),
      confirmLabel: t('access.signOutConfirm'),
      icon: 'phone-portrait-outline',
      isDestructive: true,
    });
    if (isConfirmed && (await send({ user_id: member.id }))) {
      showToast({ tone: 'success', message: t('access.signedOut', { name }) });
    }
  }

  return (
    <>
      <SectionHeader title={t('access.title')} />
      <RowGroup>
        <ListRow
          icon="phone-portrait"
          tone="warning"
          title={t('access.signOut')}
          subtitle={t('access.signOutHint')}
          trailing={isPending && <Spinner />}
          isDisabled={isPending || !isOnline}
          onPress={signOutEverywhere}
        />
        {!isSelf && (
          <ListRow
            icon="person-remove"
            tone="danger"
            title={t('access.deactivate')}
            titleColor="danger"
            subtitle={t('access.deactivateHint')}
            isDisabled={!isOnline}
            onPress={() => setIsDeactivating(true)}
          />
        )}
      </RowGroup>
      <DeactivateSheet
        member={member}
        isVisible={isDeactivating}
        onClose={() => setIsDeactivating(false)}
      />
    </>
  );
}
