import { AwsV4Signer } from 'aws4fetch';
import { SECOND_MS } from '@/domain/time';
import type { Settings } from '@/functions/src/settings';

const REQUEST_TIMEOUT_MS = 40 * SECOND_MS;

export type StorageSettings = Settings['storage'];

interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  /** Empty for a request on the bucket. */
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Uint8Array;
}

export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    { method, key }: S3Request,
    readonly status: number,
    responseText: string,
  ) {
    super(`${method} of object "${key}" returned HTTP ${status}: ${responseText.slice(0, 300)}`);
  }
}

/** Rejects with a `StorageError` unless the status is 2xx. */
export async function sendS3Request(
  storage: StorageSettings,
  request: S3Request,
): Promise<{ headers: Headers; body: Buffer }> {
  const { url, headers } = await createSigner(storage, request, false).sign();
  const response = await fetch(url, {
    method: request.method,
    headers,
    body: request.body && new Uint8Array(request.body),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new StorageError(request, response.status, body.toString());
  return { headers: response.headers, body };
}

/** Returns a URL with which anyone can send `request`, with exactly its headers, until it expires. */
export async function presignS3Request(
  storage: StorageSettings,
  request: S3Request,
  lifetimeMs: number,
): Promise<string> {
  const query = { ...request.query, 'X-Amz-Expires': String(lifetimeMs / SECOND_MS) };
  const { url } = await createSigner(storage, { ...request, query }, true).sign();
  return url.toString();
}

export function encodeKey(key: string): string {
  return key.split('/').map(encodeURIComponent).join('/');
}

/** The name is the path of a path-style `bucketUrl`, or the first label of a virtual-hosted one. */
export function getBucketName({ bucketUrl }: StorageSettings): string {
  const { pathname, hostname } = new URL(bucketUrl);
  return pathname.slice(1) || hostname.replace(/\..*/, '');
}

function createSigner(
  { bucketUrl, ...credentials }: StorageSettings,
  { method, key, query, headers }: S3Request,
  isPresigned: boolean,
): AwsV4Signer {
  const url = new URL(`${bucketUrl}/${encodeKey(key)}`);
  url.search = new URLSearchParams(query).toString();
  return new AwsV4Signer({
    ...credentials,
    service: 's3',
    method,
    url: url.toString(),
    headers,
    signQuery: isPresigned,
    allHeaders: isPresigned,
  });
}
