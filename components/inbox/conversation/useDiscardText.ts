import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { getEntry } from '@/services/outbox/outboxEntries';

/** Returns a function that removes a text from the outbox after a confirmation. */
export function useDiscardText(): (clientId: string) => Promise<void> {
  const { t } = useTranslation(['inbox', 'common']);
  const { outbox, store, media } = useSession();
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
    if (!isConfirmed) return;

    // The outbox keeps sending while the confirmation is open.
    const discardedEntry = await outbox.discard(clientId);
    if (!discardedEntry) {
      showToast({ tone: 'warning', message: t('conversation.alreadySent') });
    } else if (discardedEntry.is_possibly_sent && !entry.is_possibly_sent) {
      showToast({ tone: 'warning', message: t('conversation.possiblySent') });
    }
    // This also aborts the upload.
    if (discardedEntry?.needs_upload) await media.deleteUnreferencedFiles();
  }

  return (clientId) => discardText(clientId).catch(showErrorToast);
}
