import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/components/auth/useSignOut';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/indicators/Spinner';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useServices, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useRequest } from '@/components/session/useRequest';
import { isLastAdmin } from '@/domain/admin/deletionRules';
import { deleteOwnAccount } from '@/domain/requests/profile';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { auth, environment } = useServices();
  const { user, users, organisation } = useWorkspace();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const deletion = useRequest(deleteOwnAccount);
  const isOnlyAdmin = isLastAdmin(user, users);

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage', { company: organisation.name }),
      confirmLabel: t('account.deleteConfirm'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.send(null))) await auth.signOut().catch(showErrorToast);
  }

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          tone="neutral"
          title={t('account.privacyPolicy')}
          trailing={<Icon name="open-outline" size={16} />}
          onPress={() => openURL(environment.privacyPolicyUrl).catch(showErrorToast)}
        />
        <ListRow icon="log-out" tone="neutral" title={t('auth:signOut.action')} onPress={signOut} />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('account.delete')}
          titleColor="danger"
          subtitle={isOnlyAdmin && t('account.onlyAdmin')}
          subtitleLineCount={0}
          trailing={deletion.isPending && <Spinner />}
          isDisabled={isOnlyAdmin || deletion.isPending}
          onPress={deleteAccount}
        />
      </RowGroup>
    </>
  );
}
