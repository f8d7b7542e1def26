import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { HOUR_MS } from '@/domain/time';
import {
  StorageError,
  encodeKey,
  getBucketName,
  presignS3Request,
  sendS3Request,
  type StorageSettings,
} from './s3Requests';

const UPLOAD_URL_LIFETIME_MS = HOUR_MS;

const xmlParser = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });
const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

export interface ObjectMetadata {
  sizeBytes: number;
  etag: string;
}

interface DownloadOptions {
  contentType: string;
  fileName: string;
  lifetimeMs: number;
}

export async function putObject(
  storage: StorageSettings,
  key: string,
  body: Uint8Array,
  contentType: string,
): Promise<void> {
  const headers = { 'Content-Type': contentType };
  await sendS3Request(storage, { method: 'PUT', key, headers, body });
}

/** Like `putObject`, but rejects unless reading the object back returns `body`. */
export async function putVerifiedObject(
  storage: StorageSettings,
  key: string,
  body: Uint8Array,
  contentType: string,
): Promise<void> {
  await putObject(storage, key, body, contentType);
  const storedBody = await getObject(storage, key);
  if (!storedBody.equals(body)) {
    throw new Error(`Object "${key}" differs from the ${body.length} bytes that were uploaded`);
  }
}

/** Returns the object, or only the first `part.byteCount` bytes of the version with `part.etag`. */
export async function getObject(
  storage: StorageSettings,
  key: string,
  part?: { etag: string; byteCount: number },
): Promise<Buffer> {
  const headers = part && { Range: `bytes=0-${part.byteCount - 1}`, 'If-Match': part.etag };
  const { body } = await sendS3Request(storage, { method: 'GET', key, headers });
  return body;
}

/** Returns null if the object does not exist. */
export async function headObject(
  storage: StorageSettings,
  key: string,
): Promise<ObjectMetadata | null> {
  try {
    const { headers } = await sendS3Request(storage, { method: 'HEAD', key });
    return {
      sizeBytes: Number(headers.get('Content-Length')),
      etag: headers.get('ETag') ?? '',
    };
  } catch (error) {
    if (error instanceof StorageError && error.status === 404) return null;
    throw error;
  }
}

/** Copies within the bucket. Rejects if the source's content no longer has `source.etag`. */
export async function copyObject(
  storage: StorageSettings,
  source: { key: string; etag: string },
  destinationKey: string,
): Promise<void> {
  const headers = {
    'X-Amz-Copy-Source': `/${getBucketName(storage)}/${encodeKey(source.key)}`,
    'X-Amz-Copy-Source-If-Match': source.etag,
  };
  const request = { method: 'PUT', key: destinationKey, headers } as const;
  const { body } = await sendS3Request(storage, request);
  // S3 reports a copy that fails after it has started in the body of a 200 response.
  if (!body.includes('<CopyObjectResult')) throw new StorageError(request, 200, body.toString());
}

/** Succeeds if the object does not exist. */
export async function deleteObject(storage: StorageSettings, key: string): Promise<void> {
  await sendS3Request(storage, { method: 'DELETE', key });
}

export async function deleteObjectsByPrefix(
  storage: StorageSettings,
  prefix: string,
): Promise<void> {
  let token: string | undefined;
  do {
    const query = {
      'list-type': '2',
      'max-keys': '50',
      prefix,
      ...(token && { 'continuation-token': token }),
    };
    const { body } = await sendS3Request(storage, { method: 'GET', key: '', query });
    const page = listingSchema.parse(xmlParser.parse(body)).ListBucketResult;
    await Promise.all(page.Contents.map(({ Key }) => deleteObject(storage, Key)));
    token = page.NextContinuationToken;
  } while (token);
}

/** The URL accepts a PUT of exactly `sizeBytes` bytes. */
export function presignUpload(
  storage: StorageSettings,
  key: string,
  sizeBytes: number,
): Promise<string> {
  const headers = { 'Content-Length': String(sizeBytes) };
  return presignS3Request(storage, { method: 'PUT', key, headers }, UPLOAD_URL_LIFETIME_MS);
}

/** The response headers are signed, because the stored ones are whatever the uploader sent. */
export function presignDownload(
  storage: StorageSettings,
  key: string,
  { contentType, fileName, lifetimeMs }: DownloadOptions,
): Promise<string> {
  const encodedName = encodeURIComponent(fileName).replaceAll("'", '%27');
  const query = {
    'response-content-type': contentType,
    'response-content-disposition': `inline;filename*=UTF-8''${encodedName}`,
  };
  return presignS3Request(storage, { method: 'GET', key, query }, lifetimeMs);
}
