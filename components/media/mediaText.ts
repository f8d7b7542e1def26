import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/tones';
import type { Attachment } from '@/domain/collections/media';
import { MEGABYTE } from '@/domain/media/attachments';
import { getFileExtension } from '@/domain/media/mediaTypes';
import { i18n } from '@/i18n/i18n';

const KILOBYTE = 1024;
const SPREADSHEET_EXTENSIONS = ['csv', 'xls', 'xlsx', 'numbers', 'ods'];

/** "240 KB" or "3.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? i18n.t('media:size.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : i18n.t('media:size.megabytes', { size: Number((sizeBytes / MEGABYTE).toFixed(1)) });
}

/** Returns the label and icon of a file that has no thumbnail. */
export function describeFileType(file: Attachment): { label: string; icon: IconName; tone: Tone } {
  const extension = getFileExtension(file);
  const label = extension === 'bin' ? i18n.t('media:types.document') : extension.toUpperCase();
  if (file.type === 'audio')
    return { label: i18n.t('media:types.audio'), icon: 'mic', tone: 'warning' };
  if (extension === 'vcf')
    return { label: i18n.t('media:types.contact'), icon: 'person', tone: 'accent' };
  if (SPREADSHEET_EXTENSIONS.includes(extension)) return { label, icon: 'grid', tone: 'success' };
  return { label, icon: 'document-text', tone: extension === 'pdf' ? 'danger' : 'info' };
}
