import type { Media } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';

const UPLOADS_COLLECTION = 'uploads';

/** The server's private record of an object that a member uploads. */
export interface UploadRecord extends Pick<Media, 'type' | 'mime' | 'size_bytes'> {
  org_id: string;
  /** `deleted` is final. An `expiring` record is removed, after which the upload can start again. */
  status: 'started' | 'verified' | 'expiring' | 'deleted';
  /** The only content that may be copied out of staging. Set once. */
  etag: string | null;
  /** The number of documents that hold the object. */
  reference_count: number;
}

export function getUploadRecord(
  transaction: ServerTransaction,
  key: string,
): Promise<UploadRecord | null> {
  return transaction.getPrivate(UPLOADS_COLLECTION, encodeURIComponent(key));
}

export function setUploadRecord(
  transaction: ServerTransaction,
  key: string,
  record: UploadRecord,
): void {
  transaction.setPrivate(UPLOADS_COLLECTION, encodeURIComponent(key), record);
}

export function deleteUploadRecord(transaction: ServerTransaction, key: string): void {
  transaction.deletePrivate(UPLOADS_COLLECTION, encodeURIComponent(key));
}

/** Returns the record of an upload that was started with the same type and size as `media`. */
export async function requireUploadRecord(
  transaction: ServerTransaction,
  media: Media,
): Promise<UploadRecord> {
  const record = await getUploadRecord(transaction, media.url);
  if (!record || record.status === 'expiring' || record.status === 'deleted') {
    throw createMissingUploadError(media);
  }
  if (
    record.type !== media.type ||
    record.mime !== media.mime ||
    record.size_bytes !== media.size_bytes
  ) {
    throw new DomainError(
      'upload_mismatch',
      `Object ${media.url} was declared as ${record.mime} of ${record.size_bytes} bytes`,
    );
  }
  return record;
}

export function createMissingUploadError(media: Media): DomainError {
  return new DomainError('upload_missing', `Object ${media.url} has not been uploaded`);
}
