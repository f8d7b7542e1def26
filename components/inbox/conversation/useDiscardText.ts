import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { getEntry } from '@/services/outbox/outboxEntries';

/** Returns a function that removes a text from the outbox after a confirmation. */
export function useDiscardText(): (clientId: string) => Promise<void> {
  const { t } = useTranslation(['inbox', 'common']);
  const { outbox, store } = useSession();
  const confirm = useConfirm();

  async function discardText(clientId: string): Promise<void> {
    const entry = await store.read((reader) => getEntry(reader, clientId));
    if (!entry) return;
    const isConfirmed = await confirm({
      title: t('conversation.discardTitle'),
      message: entry.is_possibly_sent
        ? t('conversation.discardPossiblySentMessage')
        : t('conversation.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(clientId);
  }

  return (clientId) => discardText(clientId).catch(showErrorToast);
}
