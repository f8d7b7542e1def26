import type { Media } from '@/domain/collections/media';
import { BINARY_MIME, getSafeFileName } from '@/domain/media/mediaTypes';
import { presignDownload } from '@/functions/src/storage/objectStorage';
import type { StorageSettings } from '@/functions/src/storage/s3Requests';

/** A document other than a PDF is served as plain bytes, so that no browser runs it as a page. */
export function presignMediaDownload(
  storage: StorageSettings,
  media: Media,
  lifetimeMs: number,
): Promise<string> {
  const isOpaque = media.type === 'document' && media.mime !== 'application/pdf';
  return presignDownload(storage, media.url, {
    contentType: isOpaque ? BINARY_MIME : media.mime,
    fileName: getSafeFileName(media),
    lifetimeMs,
  });
}
