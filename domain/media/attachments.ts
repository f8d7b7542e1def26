import { z } from 'zod';
import { attachmentSchema, type Attachment, type Media } from '@/domain/collections/media';
import type { User } from '@/domain/documents';
import { DomainError } from '@/domain/errors';

export const MAX_ATTACHMENT_COUNT = 5;
export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_SIZE_BYTES = 5 * MEGABYTE;
export const MAX_FILE_SIZE_BYTES = 50 * MEGABYTE;

const POSTER_SUFFIX = '-poster';

export const attachmentListSchema = z.array(attachmentSchema).max(MAX_ATTACHMENT_COUNT).default([]);

/** The object key includes the uploader, so a command cannot claim another user's object. */
export function createMedia(attachment: Attachment, uploader: Pick<User, 'id' | 'org_id'>): Media {
  return { ...attachment, url: `${uploader.org_id}/${uploader.id}/${attachment.id}` };
}

export function assertSizeAllowed(type: Attachment['type'], sizeBytes: number): void {
  if (sizeBytes === 0) throw new DomainError('file_empty', 'size_bytes must not be 0');
  const maxSizeBytes = type === 'image' ? MAX_IMAGE_SIZE_BYTES : MAX_FILE_SIZE_BYTES;
  if (sizeBytes > maxSizeBytes) {
    throw new DomainError(
      `${type}_too_large`,
      `size_bytes of type ${type} must be at most ${maxSizeBytes}, got ${sizeBytes}`,
    );
  }
}

/** A video's poster frame is uploaded, verified and downloaded like any other image. */
export function getPoster(video: Media): Media | null {
  if (!video.poster_size_bytes) return null;
  return {
    id: `${video.id}${POSTER_SUFFIX}`,
    url: `${video.url}${POSTER_SUFFIX}`,
    type: 'image',
    name: 'poster.jpg',
    mime: 'image/jpeg',
    size_bytes: video.poster_size_bytes,
    width: null,
    height: null,
    duration_ms: null,
  };
}

/** Returns one entry for each stored object: `mediaList` and its videos' posters. */
export function includePosters(mediaList: Media[]): Media[] {
  return mediaList.flatMap((media) => [media, getPoster(media)]).filter((media) => media !== null);
}
