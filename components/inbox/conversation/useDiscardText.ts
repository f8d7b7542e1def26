import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';

/** Returns a function that removes a text from the outbox after a confirmation. */
export function useDiscardText(): (clientId: string) => Promise<void> {
  const { t } = useTranslation(['inbox', 'common']);
  const { outbox } = useSession();
  const confirm = useConfirm();
  return async (clientId) => {
    const isConfirmed = await confirm({
      title: t('conversation.discardTitle'),
      message: t('conversation.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(clientId).catch(showErrorToast);
  };
}
