import type { Attachment, Media } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import { assertSizeAllowed, createMedia } from '@/domain/media/attachments';
import { getMediaType, parseMime } from '@/domain/media/mediaTypes';
import { DAY_MS } from '@/domain/time';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import {
  copyObject,
  deleteObject,
  getObject,
  headObject,
  presignUpload,
} from '@/functions/src/storage/objectStorage';
import type { StorageSettings } from '@/functions/src/storage/s3Requests';
import { expireUpload } from './cleanupEffects';
import { SIGNATURE_BYTE_COUNT, hasContentSignature } from './contentSignature';
import { getStagingKey } from './objectKeys';
import {
  createMissingUploadError,
  getUploadRecord,
  requireUploadRecord,
  setUploadRecord,
} from './uploadRecords';

const UNUSED_UPLOAD_LIFETIME_MS = 30 * DAY_MS;

/** Returns the URL to upload `attachment` to, or null if an earlier attempt delivered it. */
export async function createUploadUrl(
  { server, actor }: RequestContext,
  attachment: Attachment,
): Promise<string | null> {
  const { type, mime, size_bytes } = attachment;
  if (mime !== parseMime(mime) || type !== getMediaType(mime)) {
    throw new DomainError('upload_mismatch', `mime ${mime} is not valid for type ${type}`);
  }
  assertSizeAllowed(type, size_bytes);

  const media = createMedia(attachment, actor);
  const record = await runUserTransaction(server, actor, async (transaction) => {
    if (!(await getUploadRecord(transaction, media.url))) {
      setUploadRecord(transaction, media.url, {
        org_id: actor.org_id,
        type,
        mime,
        size_bytes,
        status: 'started',
        etag: null,
        reference_count: 0,
      });
      transaction.recordEffect(expireUpload, { key: media.url }, UNUSED_UPLOAD_LIFETIME_MS);
    }
    return requireUploadRecord(transaction, media);
  });

  const { storage } = server.settings;
  const stagingKey = getStagingKey(media.url);
  if (record.status === 'verified' || (await headObject(storage, stagingKey))) return null;
  return presignUpload(storage, stagingKey, size_bytes);
}

/** Checks the staged object and moves it to its final key. Safe to repeat and to run concurrently. */
export async function verifyUpload(
  { server, actor }: RequestContext,
  attachment: Attachment,
): Promise<void> {
  const { storage } = server.settings;
  const media = createMedia(attachment, actor);
  const stagingKey = getStagingKey(media.url);
  const { status } = await runUserTransaction(server, actor, (transaction) =>
    requireUploadRecord(transaction, media),
  );
  if (status === 'verified') return;

  const inspectedEtag = await inspectStagedObject(storage, media);
  const etag = await runUserTransaction(server, actor, async (transaction) => {
    const record = await requireUploadRecord(transaction, media);
    const firstEtag = record.etag ?? inspectedEtag;
    setUploadRecord(transaction, media.url, { ...record, etag: firstEtag });
    return firstEtag;
  });
  await copyObject(storage, { key: stagingKey, etag }, media.url);
  await runUserTransaction(server, actor, async (transaction) => {
    const record = await requireUploadRecord(transaction, media);
    setUploadRecord(transaction, media.url, { ...record, status: 'verified' });
  });
  await deleteObject(storage, stagingKey);
}

/** Returns the staged object's ETag if it has the size and type of `media`; otherwise deletes it. */
async function inspectStagedObject(storage: StorageSettings, media: Media): Promise<string> {
  const stagingKey = getStagingKey(media.url);
  const metadata = await headObject(storage, stagingKey);
  if (!metadata) throw createMissingUploadError(media);
  const { etag, sizeBytes } = metadata;
  if (sizeBytes === media.size_bytes) {
    const content = await getObject(storage, stagingKey, { etag, byteCount: SIGNATURE_BYTE_COUNT });
    if (hasContentSignature(media.type, content)) return etag;
  }
  await deleteObject(storage, stagingKey);
  throw new DomainError(
    'upload_mismatch',
    `Object ${stagingKey} (${sizeBytes} bytes) is not ${media.mime} of ${media.size_bytes} bytes`,
  );
}
