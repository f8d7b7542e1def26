import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import type { Settings } from '@/functions/src/settings';

export const SIGNATURE_HEADER = 'X-Twilio-Signature';
const ALTERNATIVE_SIGNATURE_HEADER = 'X-SignalWire-Signature';

const formFieldsSchema = z.record(z.string(), z.string()).default({});

export function getSigningKey({ carrier }: Settings): string {
  return carrier.signingKey ?? carrier.authToken;
}

/** Returns the Base64 HMAC-SHA1 of `url` followed by each name and value of `fields`, sorted by name. */
export function computeSignature(key: string, url: string, fields: Record<string, string>): string {
  const hmac = createHmac('sha1', key).update(url);
  for (const name of Object.keys(fields).sort()) hmac.update(`${name}${fields[name]}`);
  return hmac.digest('base64');
}

/** Responds with 403 unless the carrier signed the request's public URL and form fields. */
export function requireCarrierSignature(settings: Settings): RequestHandler {
  return (request, response, next) => {
    if (hasValidSignature(settings, request)) next();
    else response.status(403).type('text/plain').send('invalid_signature');
  };
}

function hasValidSignature(settings: Settings, request: Request): boolean {
  const header = request.get(SIGNATURE_HEADER) ?? request.get(ALTERNATIVE_SIGNATURE_HEADER);
  const { data: fields } = formFieldsSchema.safeParse(request.body);
  if (!header || !fields) return false;
  const actual = Buffer.from(header);
  // Behind Cloud Functions, the request shows neither the public scheme nor the public host.
  return getSignableUrls(`${settings.publicUrl}${request.originalUrl}`).some((url) => {
    const expected = Buffer.from(computeSignature(getSigningKey(settings), url, fields));
    return expected.length === actual.length && timingSafeEqual(expected, actual);
  });
}

/** Carriers sign a URL either with or without its port. */
function getSignableUrls(url: string): string[] {
  const { protocol, hostname, port } = new URL(url);
  const defaultPort = protocol === 'https:' ? 443 : 80;
  return [hostname, `${hostname}:${port || defaultPort}`].map((host) =>
    url.replace(/\/\/[^/]+/, `//${host}`),
  );
}
