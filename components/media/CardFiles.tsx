import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { ListPlaceholder } from '@/components/common/states/ListPlaceholder';
import { useCommand } from '@/components/session/useCommand';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded, useRefresh } from '@/components/session/useSyncStatus';
import { addFile } from '@/domain/commands/files/addFile';
import { filesQuery, type FileItem } from '@/services/files/files.queries';
import { DocumentRow } from './files/DocumentRow';
import { FileActionSheet } from './files/FileActionSheet';
import { FileSourceBar } from './files/FileSourceBar';
import { PhotoGrid } from './files/PhotoGrid';
import { UnsentFileRow } from './files/UnsentFileRow';
import { buildFileSections, type FileListRow } from './files/fileSections';
import { useFilePicker } from './useFilePicker';
import { useOpenViewer } from './useOpenViewer';

/** The card page's Files tab. */
export function CardFiles({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('media');
  const { data, isError, refetch } = useLocalQuery(filesQuery, { card_id: cardId });
  const isLoaded = useIsLoaded();
  const refresh = useRefresh();
  const openViewer = useOpenViewer();
  const queueFile = useCommand(addFile);
  const picker = useFilePicker({
    targetId: `card:${cardId}`,
    saveAttachment: (attachment) => queueFile({ attachment, card_id: cardId }),
  });
  const [selectedFile, setSelectedFile] = useState<FileItem | null>(null);
  const sections = useMemo(
    () => (data ? buildFileSections(data.files, data.unsentFiles) : []),
    [data],
  );

  const renderRow = useCallback(
    (row: FileListRow) => {
      if (row.kind === 'unsent') return <UnsentFileRow file={row.file} />;
      if (row.kind === 'document')
        return <DocumentRow file={row.file} onShowActions={setSelectedFile} />;
      return (
        <PhotoGrid
          files={row.files}
          onOpen={(file) => openViewer(data?.files ?? [], file.id)}
          onShowActions={setSelectedFile}
        />
      );
    },
    [data, openViewer],
  );

  const placeholder = (
    <ListPlaceholder
      isError={isError}
      isLoading={!data || !isLoaded}
      onRetry={refetch}
      illustration="files"
      title={t('files.emptyTitle')}
      message={t('files.emptyMessage')}
    />
  );

  return (
    <View className="flex-1">
      <SectionedList
        sections={sections}
        getItemKey={getRowKey}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        header={<FileSourceBar picker={picker} />}
        emptyState={<View className="pt-3">{placeholder}</View>}
        onRefresh={refresh}
      />
      <FileActionSheet file={selectedFile} onClose={() => setSelectedFile(null)} />
    </View>
  );
}

function getRowKey(row: FileListRow): string {
  return row.key;
}
