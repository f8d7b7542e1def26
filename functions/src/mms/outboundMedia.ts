import * as logger from 'firebase-functions/logger';
import type { Media } from '@/domain/collections/media';
import type { Message } from '@/domain/documents';
import { MESSAGE_MAX_LENGTH } from '@/domain/texting/queueOutboundMessage';
import type { Server } from '@/functions/src/core/server';
import { getMmsCopyKey } from '@/functions/src/media/objectKeys';
import { getObject, putObject } from '@/functions/src/storage/objectStorage';
import type { StorageSettings } from '@/functions/src/storage/s3Requests';
import { createMediaLink } from './mediaLinks';
import { reducePhoto } from './reducePhoto';

/** The total media size that every mobile network accepts in one MMS. */
export const MMS_MAX_SIZE_BYTES = 500_000;

export interface OutboundContent {
  mediaUrls: string[];
  body: string;
}

/**
 * Returns what the carrier sends for `message`: reduced copies of its photos, and a link in the
 * body for its other files. Every call gives the same result. Rejects if the storage fails.
 */
export async function prepareOutboundMedia(
  server: Server,
  message: Message,
): Promise<OutboundContent> {
  if (message.media.length === 0) return { mediaUrls: [], body: message.body };

  const linkUrl = await createMediaLink(server, message);
  const photoCount = message.media.filter((media) => media.type === 'image').length;
  const mediaUrls: string[] = [];
  const linkedMedia: Media[] = [];
  for (const media of message.media) {
    const hasMmsCopy =
      media.type === 'image' &&
      (await storeMmsCopy(server.settings.storage, media, MMS_MAX_SIZE_BYTES / photoCount));
    if (hasMmsCopy) mediaUrls.push(`${linkUrl}/photos/${encodeURIComponent(media.id)}.jpg`);
    else linkedMedia.push(media);
  }

  if (linkedMedia.length === 0) return { mediaUrls, body: message.body };
  return { mediaUrls, body: appendLine(message.body, `${getLinkLabel(linkedMedia)}: ${linkUrl}`) };
}

/** Resolves with false if the photo cannot be decoded. */
async function storeMmsCopy(
  storage: StorageSettings,
  photo: Media,
  maxSizeBytes: number,
): Promise<boolean> {
  const original = await getObject(storage, photo.url);
  let copy: Buffer;
  try {
    copy = await reducePhoto(original, maxSizeBytes);
  } catch (error) {
    logger.warn(`Photo ${photo.url} cannot be reduced and is sent as a link`, error);
    return false;
  }
  await putObject(storage, getMmsCopyKey(photo.url), copy, 'image/jpeg');
  return true;
}

function getLinkLabel(linkedMedia: Media[]): string {
  const noun = linkedMedia.every((media) => media.type === 'video') ? 'Video' : 'Attachment';
  return linkedMedia.length === 1 ? noun : `${noun}s`;
}

/** Truncates `body` if `line` would not fit after it. The linked page shows the whole text. */
function appendLine(body: string, line: string): string {
  if (body === '') return line;
  const maxBodyLength = MESSAGE_MAX_LENGTH - line.length - 1;
  if (body.length <= maxBodyLength) return `${body}\n${line}`;
  const truncatedBody = body.slice(0, maxBodyLength - 1).replace(/\p{Surrogate}$/u, '');
  return `${truncatedBody}…\n${line}`;
}
