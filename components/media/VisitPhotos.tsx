import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useCommand } from '@/components/session/useCommand';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { addFile } from '@/domain/commands/files/addFile';
import { filesQuery, type FileItem } from '@/services/files/files.queries';
import { FileSourceSheet } from './FileSourceSheet';
import { FileActionSheet } from './files/FileActionSheet';
import { PhotoGrid } from './files/PhotoGrid';
import { UnsentFileRow } from './files/UnsentFileRow';
import { useFilePicker } from './useFilePicker';
import { useOpenViewer } from './useOpenViewer';

/** The Photos section of a visit's page. */
export function VisitPhotos({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation('media');
  const { data, isError, refetch } = useLocalQuery(filesQuery, { visit_id: visitId });
  const openViewer = useOpenViewer();
  const queueFile = useCommand(addFile);
  const picker = useFilePicker({
    targetId: `visit:${visitId}`,
    hasDocuments: false,
    saveAttachment: (attachment) => queueFile({ attachment, visit_id: visitId }),
  });
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [selectedFile, setSelectedFile] = useState<FileItem | null>(null);
  const { files = [], unsentFiles = [] } = data ?? {};
  const photoCount = files.length + unsentFiles.length;
  const addAction = {
    label: t('visit.add'),
    isLoading: picker.isPreparing,
    onPress: () => setIsSourceSheetVisible(true),
  };

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('visit.title')}
        {...(photoCount > 0 && { count: photoCount, action: addAction })}
      />
      {isError && <ErrorState isCompact onRetry={refetch} />}
      {!data && !isError && <ListSkeleton rowCount={1} hasMargin={false} />}
      {data && photoCount === 0 && (
        <RowGroup>
          <ListRow
            title={addAction.label}
            subtitle={picker.isPreparing ? t('attach.preparing') : t('visit.hint')}
            icon="camera"
            hasChevron
            onPress={addAction.onPress}
          />
        </RowGroup>
      )}
      {unsentFiles.length > 0 && (
        <RowGroup>
          {unsentFiles.map((file) => (
            <UnsentFileRow key={file.id} file={file} />
          ))}
        </RowGroup>
      )}
      {files.length > 0 && (
        <PhotoGrid
          files={files}
          onOpen={(file) => openViewer(files, file.id)}
          onShowActions={setSelectedFile}
        />
      )}
      <FileSourceSheet
        picker={picker}
        title={addAction.label}
        isVisible={isSourceSheetVisible}
        onClose={() => setIsSourceSheetVisible(false)}
      />
      <FileActionSheet file={selectedFile} onClose={() => setSelectedFile(null)} />
    </View>
  );
}
