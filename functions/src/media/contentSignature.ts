import { filetypemime } from 'magic-bytes.js';
import type { Media } from '@/domain/collections/media';
import { getMediaType } from '@/domain/media/mediaTypes';

export const SIGNATURE_BYTE_COUNT = 64;

/** True if `content` starts like a file of `type`. Audio and documents may hold any bytes. */
export function hasContentSignature(type: Media['type'], content: Uint8Array): boolean {
  const detectedMimes = filetypemime([...content.subarray(0, SIGNATURE_BYTE_COUNT)]);
  if (type === 'image') return detectedMimes.some((mime) => getMediaType(mime) === 'image');
  if (type === 'video') return detectedMimes.some((mime) => mime.startsWith('video/'));
  return true;
}
