import type { Media } from '@/domain/collections/media';
import { BINARY_MIME } from '@/domain/media/mediaTypes';

/** A document other than a PDF is stored as plain bytes, so that no browser runs it as a page. */
export function getStoredContentType({ type, mime }: Pick<Media, 'type' | 'mime'>): string {
  return type === 'document' && mime !== 'application/pdf' ? BINARY_MIME : mime;
}
