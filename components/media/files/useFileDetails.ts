import { useTranslation } from 'react-i18next';
import { formatFileSize } from '@/components/media/mediaText';
import { useSession } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useDocument } from '@/components/session/useLocalQuery';
import { getFirstName } from '@/domain/names';
import type { FileItem } from '@/services/files/files.queries';

/** "240 KB · Grace · Mon" */
export function useFileDetails(file: FileItem | null): string {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { formatListTime } = useFormatters();
  const owner = useDocument('users', file?.ownerId ?? null);
  if (!file) return '';
  const ownerName = file.ownerId === userId ? t('you') : getFirstName(owner?.name ?? '');
  return [formatFileSize(file.media.size_bytes), ownerName, formatListTime(file.createdAtMs)]
    .filter(Boolean)
    .join(' · ');
}
