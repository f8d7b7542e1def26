import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Media } from '@/domain/collections/media';
import { getDocumentPath } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { includePosters } from '@/domain/media/attachments';
import { listDocumentMedia, type MediaParent } from '@/domain/media/mediaParents';
import { canReadDocument } from '@/domain/permissions';

/** Refuses with `not_found` both when the media is missing and when the user may not read `parent`. */
export async function requireReadableMedia(
  transaction: DocumentTransaction,
  userId: string,
  parent: MediaParent,
  mediaId: string,
): Promise<Media> {
  const { collection } = parent;
  const document = await transaction.require(collection, parent.id);
  const mediaList = includePosters(listDocumentMedia(collection, document));
  const media = mediaList.find(({ id }) => id === mediaId);
  if (!media || !(await canReadDocument(transaction, userId, { collection, document }))) {
    throw new DomainError(
      'not_found',
      `${getDocumentPath(parent)} has no media ${mediaId} that user ${userId} may read`,
    );
  }
  return media;
}
