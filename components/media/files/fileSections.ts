import type { ListSection } from '@/components/common/lists/flattenSections';
import { isPhotoOrVideo } from '@/domain/media/mediaTypes';
import { i18n } from '@/i18n/i18n';
import type { FileItem, UnsentFile } from '@/services/files/files.queries';
import { PHOTO_COLUMN_COUNT } from './PhotoGrid';

export type FileListRow = { key: string } & (
  | { kind: 'unsent'; file: UnsentFile }
  | { kind: 'photos'; files: FileItem[] }
  | { kind: 'document'; file: FileItem }
);

export function buildFileSections(
  files: FileItem[],
  unsentFiles: UnsentFile[],
): ListSection<FileListRow>[] {
  const photos = files.filter(({ media }) => isPhotoOrVideo(media));
  const documents = files.filter(({ media }) => !isPhotoOrVideo(media));
  const photoRows: FileListRow[] = [];
  for (let index = 0; index < photos.length; index += PHOTO_COLUMN_COUNT) {
    const rowFiles = photos.slice(index, index + PHOTO_COLUMN_COUNT);
    photoRows.push({ kind: 'photos', key: `photos-${index}`, files: rowFiles });
  }
  return [
    {
      key: 'unsent',
      title: i18n.t('media:files.unsent'),
      count: unsentFiles.length,
      items: unsentFiles.map((file) => ({ kind: 'unsent', key: file.id, file })),
    },
    { key: 'photos', title: i18n.t('media:files.photos'), count: photos.length, items: photoRows },
    {
      key: 'documents',
      title: i18n.t('media:files.documents'),
      count: documents.length,
      items: documents.map((file) => ({ kind: 'document', key: file.id, file })),
    },
  ];
}
