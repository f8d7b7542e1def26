import type { Attachment, Media } from '@/domain/collections/media';

/** The formats that the app shows or plays itself. */
const PLAYABLE_EXTENSIONS_BY_MIME = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/webm', 'webm'],
  ['video/3gpp', '3gp'],
  ['video/3gpp2', '3g2'],
]);

/** Adds the other formats that carriers deliver, which arrive without a file name. */
const EXTENSIONS_BY_MIME = new Map([
  ...PLAYABLE_EXTENSIONS_BY_MIME,
  ['audio/mpeg', 'mp3'],
  ['audio/mp4', 'm4a'],
  ['audio/amr', 'amr'],
  ['audio/ogg', 'ogg'],
  ['audio/wav', 'wav'],
  ['audio/x-wav', 'wav'],
  ['application/pdf', 'pdf'],
  ['text/vcard', 'vcf'],
  ['text/x-vcard', 'vcf'],
  ['text/calendar', 'ics'],
]);

export const BINARY_MIME = 'application/octet-stream';

/** Returns the lowercase MIME type of a Content-Type value, without its parameters. */
export function parseMime(contentType: string): string {
  const match = /^\s*([\w.+-]{1,100}\/[\w.+-]{1,150})\s*(?:;|$)/.exec(contentType);
  const mime = match?.[1]?.toLowerCase() ?? BINARY_MIME;
  return mime === 'image/jpg' ? 'image/jpeg' : mime;
}

export function getMediaType(mime: string): Attachment['type'] {
  if (mime.startsWith('audio/')) return 'audio';
  if (!PLAYABLE_EXTENSIONS_BY_MIME.has(mime)) return 'document';
  return mime.startsWith('image/') ? 'image' : 'video';
}

export function isPhotoOrVideo({ type }: Pick<Attachment, 'type'>): boolean {
  return type === 'image' || type === 'video';
}

/** False for a customer's photo or video that has not been copied from the carrier. */
export function isViewableMedia(media: Pick<Media, 'type' | 'copy_status'>): boolean {
  return isPhotoOrVideo(media) && (media.copy_status ?? 'copied') === 'copied';
}

/** Returns the lowercase extension for `mime`, or else that of `name`, without the dot. */
export function getFileExtension({ name, mime }: Pick<Attachment, 'name' | 'mime'>): string {
  return EXTENSIONS_BY_MIME.get(mime) ?? /\.(\w{1,8})$/.exec(name)?.[1]?.toLowerCase() ?? 'bin';
}

/** Returns `name` as one path segment that any file system accepts, ending in its extension. */
export function getSafeFileName(file: Pick<Attachment, 'name' | 'mime'>): string {
  const baseName = file.name
    .replace(/\.\d?[a-z]\w{0,6}$/i, '')
    .replace(/[\p{Cc}/\\:*?"<>|%#]/gu, '_')
    .replace(/^[.\s]+/, '');
  // 60 code points take at most 240 of the 255 bytes that a file name may have.
  return `${[...baseName].slice(0, 60).join('') || 'file'}.${getFileExtension(file)}`;
}
