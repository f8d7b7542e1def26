import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import { useCommand } from '@/components/session/useCommand';
import type { Media } from '@/domain/collections/media';
import { deleteFile } from '@/domain/commands/files/deleteFile';

/** Returns a function that asks for confirmation, and resolves with whether the file was deleted. */
export function useDeleteFile(): (file: Media) => Promise<boolean> {
  const { t } = useTranslation('media');
  const confirmDelete = useConfirmDelete();
  const queueDeletion = useCommand(deleteFile);
  return async (file) => {
    const isConfirmed = await confirmDelete({
      title: t('files.deleteTitle'),
      message: t('files.deleteMessage', { name: file.name }),
    });
    if (!isConfirmed || !(await queueDeletion({ file_id: file.id }))) return false;
    showToast({ message: t('files.deleted') });
    return true;
  };
}
