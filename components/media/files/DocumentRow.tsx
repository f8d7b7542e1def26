import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/lists/ListRow';
import { TransferProgressBar } from '@/components/media/TransferProgressBar';
import { describeFileType } from '@/components/media/mediaText';
import { useMediaActions } from '@/components/media/useMediaActions';
import type { FileItem } from '@/services/files/files.queries';
import { useFileDetails } from './useFileDetails';

interface DocumentRowProps {
  file: FileItem;
  onShowActions(file: FileItem): void;
}

export const DocumentRow = memo(function DocumentRow({
  file,
  onShowActions,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation('media');
  const { previewFile } = useMediaActions();
  const details = useFileDetails(file);
  const { icon, tone } = describeFileType(file.media);
  return (
    <ListRow
      title={file.media.name}
      subtitle={details}
      icon={icon}
      tone={tone}
      onPress={() => previewFile(file)}
      onLongPress={() => onShowActions(file)}
      trailingControl={
        <IconButton
          icon="ellipsis-horizontal"
          variant="text"
          label={t('files.options', { name: file.media.name })}
          onPress={() => onShowActions(file)}
        />
      }
    >
      <TransferProgressBar media={file.media} className="mt-1.5" />
    </ListRow>
  );
});
