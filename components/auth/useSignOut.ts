import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useServices, useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { outboxQuery } from '@/services/outbox/outbox.queries';

/** Returns a function that signs out after a confirmation, which warns of any unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const session = useSession();
  const confirm = useConfirm();

  return async () => {
    const { length: count } = await session.runQuery(outboxQuery, undefined);
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsent', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      icon: 'log-out-outline',
      isDestructive: true,
    });
    if (isConfirmed) await auth.signOut().catch(showErrorToast);
  };
}
