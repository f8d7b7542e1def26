import type { Media } from '@/domain/collections/media';
import { includePosters } from '@/domain/media/attachments';
import { MEDIA_COLLECTIONS, listDocumentMedia } from '@/domain/media/mediaParents';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { deleteStoredMedia } from './cleanupEffects';
import {
  createMissingUploadError,
  getUploadRecord,
  requireUploadRecord,
  setUploadRecord,
} from './uploadRecords';

/** Refuses a member's unverified media, and deletes the objects that no document holds any more. */
export const mediaReferenceHooks = MEDIA_COLLECTIONS.map((collection) =>
  defineWriteHook(collection, async ({ transaction, actor }, { before, after }) => {
    const oldMedia = includePosters(listDocumentMedia(collection, before));
    const newMedia = includePosters(listDocumentMedia(collection, after));
    for (const media of excludeMedia(oldMedia, newMedia)) await releaseMedia(transaction, media);
    // Without an actor, the server itself stored the object.
    if (!actor) return;
    for (const media of excludeMedia(newMedia, oldMedia)) await retainUpload(transaction, media);
  }),
);

export const deleteVisitPhotos = defineWriteHook(
  'visits',
  async ({ transaction }, { before, after }) => {
    if (!before || after) return;
    for (const file of await transaction.find('files', { visit_id: before.id })) {
      await transaction.delete('files', file.id);
    }
  },
);

function excludeMedia(mediaList: Media[], excludedMedia: Media[]): Media[] {
  return mediaList.filter((media) => !excludedMedia.some(({ url }) => url === media.url));
}

async function retainUpload(transaction: ServerTransaction, media: Media): Promise<void> {
  const record = await requireUploadRecord(transaction, media);
  if (record.status !== 'verified') throw createMissingUploadError(media);
  const referenceCount = record.reference_count + 1;
  setUploadRecord(transaction, media.url, { ...record, reference_count: referenceCount });
}

async function releaseMedia(transaction: ServerTransaction, { url: key }: Media): Promise<void> {
  const record = await getUploadRecord(transaction, key);
  if (record && record.reference_count > 1) {
    setUploadRecord(transaction, key, { ...record, reference_count: record.reference_count - 1 });
    return;
  }
  if (record)
    setUploadRecord(transaction, key, { ...record, status: 'deleted', reference_count: 0 });
  transaction.recordEffect(deleteStoredMedia, { key });
}
