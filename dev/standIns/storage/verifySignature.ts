import { createHash, createHmac } from 'node:crypto';
import { parseISO } from 'date-fns/parseISO';
import type { Request } from 'express';
import { SECOND_MS } from '@/domain/time';
import type { StorageSettings } from '@/functions/src/storage/s3Requests';

const HEADER_SIGNATURE_LIFETIME_S = 900;

/** Checks AWS Signature Version 4, in the query or the headers, independently of the signer's library. */
export function hasValidSignature(
  request: Request,
  { region, accessKeyId, secretAccessKey }: StorageSettings,
  nowMs: number,
): boolean {
  const { pathname, searchParams } = new URL(request.originalUrl, `http://${request.host}`);
  const getField = (name: string): string =>
    searchParams.get(`X-Amz-${name}`) ??
    new RegExp(`${name}=([^,]+)`).exec(request.get('Authorization') ?? '')?.[1] ??
    '';
  const timestamp = searchParams.get('X-Amz-Date') ?? request.get('X-Amz-Date') ?? '';
  const lifetimeS = Number(searchParams.get('X-Amz-Expires') ?? HEADER_SIGNATURE_LIFETIME_S);
  const scope = `${timestamp.slice(0, 8)}/${region}/s3/aws4_request`;
  const isCurrent = nowMs <= parseISO(timestamp).getTime() + lifetimeS * SECOND_MS;
  if (!isCurrent || getField('Credential') !== `${accessKeyId}/${scope}`) return false;

  const headerNames = getField('SignedHeaders');
  const canonicalRequest = [
    request.method,
    pathname,
    getCanonicalQuery(searchParams),
    ...headerNames.split(';').map((name) => `${name}:${request.headers[name]}`),
    '',
    headerNames,
    request.get('X-Amz-Content-Sha256') ?? 'UNSIGNED-PAYLOAD',
  ].join('\n');
  const requestHash = createHash('sha256').update(canonicalRequest).digest('hex');
  const stringToSign = ['AWS4-HMAC-SHA256', timestamp, scope, requestHash].join('\n');

  let digest = Buffer.from(`AWS4${secretAccessKey}`);
  for (const part of [...scope.split('/'), stringToSign]) {
    digest = createHmac('sha256', digest).update(part).digest();
  }
  return digest.toString('hex') === getField('Signature');
}

function getCanonicalQuery(searchParams: URLSearchParams): string {
  const signedParams = new URLSearchParams(searchParams);
  signedParams.delete('X-Amz-Signature');
  signedParams.sort();
  return [...signedParams].map((pair) => pair.map(encodeRfc3986).join('=')).join('&');
}

function encodeRfc3986(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}
