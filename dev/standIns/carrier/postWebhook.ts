import {
  SIGNATURE_HEADER,
  computeSignature,
  getSigningKey,
} from '@/functions/src/carrier/signature';
import type { Settings } from '@/functions/src/settings';

/** Posts signed form `fields` to `url`, which is absolute or a path below `settings.publicUrl`. */
export function postWebhook(
  settings: Settings,
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const absoluteUrl = url.startsWith('/') ? `${settings.publicUrl}${url}` : url;
  const signedFields = { AccountSid: settings.carrier.accountSid, ...fields };
  const signature = computeSignature(getSigningKey(settings), absoluteUrl, signedFields);
  return fetch(absoluteUrl, {
    method: 'POST',
    headers: { [SIGNATURE_HEADER]: signature },
    body: new URLSearchParams(signedFields),
  });
}
