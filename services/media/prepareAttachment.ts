import { attachmentSchema, type Attachment } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import { assertSizeAllowed } from '@/domain/media/attachments';
import { getMediaType, getSafeFileName, parseMime } from '@/domain/media/mediaTypes';
import { getErrorCode } from '@/services/api/apiClient';
import { logError } from '@/services/common/logError';
import type { MediaDevices, PickedFile } from './mediaDevices';

export interface PreparedAttachment {
  attachment: Attachment;
  uri: string;
  posterUri?: string;
}

/** Turns a picked file into what is uploaded, and refuses it if it exceeds its type's limit. */
export async function prepareAttachment(
  devices: MediaDevices,
  file: PickedFile,
  id: string,
): Promise<PreparedAttachment> {
  const pickedMime = parseMime(file.mime);
  const type = getMediaType(pickedMime);
  const photo = type === 'image' ? await devices.resizePhoto(file.uri).catch(refusePhoto) : null;
  const sourceUri = photo?.uri ?? file.uri;
  const mime = photo ? 'image/jpeg' : pickedMime;
  const sizeBytes = await devices.getFileSize(sourceUri);
  assertSizeAllowed(type, sizeBytes);
  // Includes the formats that the app treats as documents, such as M4V.
  const uri = mime.startsWith('video/') ? await devices.removeVideoMetadata(sourceUri) : sourceUri;

  // A video that this phone cannot decode is still sent, without a poster.
  const poster = type === 'video' ? await devices.createPoster(uri).catch(logError) : undefined;
  const attachment = attachmentSchema.parse({
    id,
    type,
    mime,
    name: getSafeFileName({ name: file.name, mime }),
    size_bytes: sizeBytes,
    width: (photo ?? poster)?.width,
    height: (photo ?? poster)?.height,
    duration_ms: file.durationMs ? Math.round(file.durationMs) : null,
    ...(poster ? { poster_size_bytes: await devices.getFileSize(poster.uri) } : {}),
  });
  return { attachment, uri, posterUri: poster?.uri };
}

function refusePhoto(cause: unknown): never {
  if (getErrorCode(cause) === 'storage_full') throw cause;
  throw new DomainError('image_unreadable', `The picked image cannot be decoded: ${cause}`);
}
