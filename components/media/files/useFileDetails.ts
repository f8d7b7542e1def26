import { formatFileSize } from '@/components/media/mediaText';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import { joinDetails } from '@/i18n/joinDetails';
import type { FileItem } from '@/services/files/files.queries';

/** "240 KB · Grace · Mon" */
export function useFileDetails(file: FileItem | null): string {
  const { formatListTime } = useFormatters();
  const { getShortName } = useMemberNames();
  if (!file) return '';
  const ownerName = getShortName(file.ownerId);
  return joinDetails(
    formatFileSize(file.media.size_bytes),
    ownerName,
    formatListTime(file.createdAtMs),
  );
}
