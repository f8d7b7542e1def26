import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { useMediaActions } from '@/components/media/useMediaActions';
import { useSession } from '@/components/session/contexts';
import type { FileItem } from '@/services/files/files.queries';
import { useDeleteFile } from './useDeleteFile';
import { useFileDetails } from './useFileDetails';

interface FileActionSheetProps {
  /** Null hides the sheet. */
  file: FileItem | null;
  onClose(): void;
}

export function FileActionSheet({ file, onClose }: FileActionSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { userId } = useSession();
  const { shareFile } = useMediaActions();
  const deleteFile = useDeleteFile();
  const details = useFileDetails(file);

  const actions: SheetAction[] = [];
  if (file)
    actions.push({
      label: t('files.share'),
      icon: 'share',
      onPress: () => shareFile(file),
    });
  if (file?.ownerId === userId) {
    actions.push({
      label: t('common:actions.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => deleteFile(file.media),
    });
  }
  return (
    <ActionSheet
      isVisible={file !== null}
      title={file?.media.name ?? ''}
      subtitle={details}
      actions={actions}
      onClose={onClose}
    />
  );
}
