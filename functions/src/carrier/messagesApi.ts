import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { SECOND_MS } from '@/domain/time';
import { parseJson } from '@/functions/src/core/parseJson';
import type { Settings } from '@/functions/src/settings';
import { parseCarrierStatus, type DeliveryResult } from './deliveryStatus';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const PAGE_SIZE = 200;
const MAX_PAGE_COUNT = 3;

type CarrierSettings = Settings['carrier'];

const carrierMessageSchema = z.object({
  sid: z.string(),
  from: z.string().nullable(),
  to: z.string(),
  body: z.string().nullable(),
  status: z.string(),
  error_code: z.unknown().optional(),
  /** RFC 2822. */
  date_created: z.string(),
});

const messagePageSchema = z.object({
  messages: z.array(carrierMessageSchema),
  next_page_uri: z.string().nullish(),
});

const carrierErrorSchema = z.object({ code: z.unknown() });

/** A `fetch` error that occurs before any byte of the request has been sent. */
const connectionErrorSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

export type CarrierMessage = z.output<typeof carrierMessageSchema>;

export interface CarrierText {
  from: string;
  to: string;
  body: string;
}

export interface SendRequest extends CarrierText {
  mediaUrls: string[];
  statusCallbackUrl: string;
}

export type SendOutcome =
  | { kind: 'answered'; result: DeliveryResult; sid: string | null }
  /** The carrier did not process the request, so repeating it is safe. */
  | { kind: 'unprocessed' }
  /** The carrier may have sent the text. It has no idempotency key, so the request must not be repeated. */
  | { kind: 'ambiguous' };

export function getCarrierAuthorization({ accountSid, authToken }: CarrierSettings): string {
  return `Basic ${Buffer.from(`${accountSid}:${authToken}`).toString('base64')}`;
}

/** Returns the URL below which the account's REST resources are. */
export function getAccountUrl({ baseUrl, accountSid }: CarrierSettings): string {
  return `${baseUrl}/2010-04-01/Accounts/${accountSid}`;
}

/** Never rejects. */
export async function postCarrierMessage(
  carrier: CarrierSettings,
  { from, to, body, mediaUrls, statusCallbackUrl }: SendRequest,
): Promise<SendOutcome> {
  const form = new URLSearchParams({ From: from, To: to, StatusCallback: statusCallbackUrl });
  if (body) form.set('Body', body);
  for (const mediaUrl of mediaUrls) form.append('MediaUrl', mediaUrl);
  try {
    const options = { method: 'POST', body: form };
    return await readSendOutcome(await fetchCarrier(carrier, getMessagesUrl(carrier), options));
  } catch (error) {
    logger.warn('The carrier gave no valid response to a send request', error);
    return { kind: connectionErrorSchema.safeParse(error).success ? 'unprocessed' : 'ambiguous' };
  }
}

/** Returns the carrier's recent messages that equal `text`. */
export async function findCarrierMessages(
  carrier: CarrierSettings,
  { from, to, body }: CarrierText,
): Promise<CarrierMessage[]> {
  const query = new URLSearchParams({ From: from, To: to, PageSize: String(PAGE_SIZE) });
  const messages: CarrierMessage[] = [];
  let url = `${getMessagesUrl(carrier)}?${query}`;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const response = await fetchCarrier(carrier, url);
    if (!response.ok) throw new Error(`Listing messages returned HTTP ${response.status}`);
    const page = messagePageSchema.parse(parseJson(await response.text(), 'The message list'));
    messages.push(...page.messages);
    if (!page.next_page_uri?.startsWith('/')) break;
    url = `${new URL(carrier.baseUrl).origin}${page.next_page_uri}`;
  }
  // Some carriers ignore the query's filters.
  return messages.filter(
    (message) => message.from === from && message.to === to && (message.body ?? '') === body,
  );
}

async function readSendOutcome(response: Response): Promise<SendOutcome> {
  if (response.status === 429) return { kind: 'unprocessed' };
  if (response.status >= 500) return { kind: 'ambiguous' };
  if (!response.ok) {
    const { data } = carrierErrorSchema.safeParse(await response.json().catch(() => null));
    return { kind: 'answered', result: parseCarrierStatus('failed', data?.code), sid: null };
  }
  const { sid, status, error_code } = carrierMessageSchema.parse(
    parseJson(await response.text(), 'The send response'),
  );
  return { kind: 'answered', result: parseCarrierStatus(status, error_code), sid };
}

function getMessagesUrl(carrier: CarrierSettings): string {
  return `${getAccountUrl(carrier)}/Messages.json`;
}

export function fetchCarrier(
  carrier: CarrierSettings,
  url: string,
  options: RequestInit = {},
): Promise<Response> {
  return fetch(url, {
    ...options,
    headers: { Authorization: getCarrierAuthorization(carrier) },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}
