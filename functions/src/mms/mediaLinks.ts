import { createHmac } from 'node:crypto';
import type { Message } from '@/domain/documents';
import { DAY_MS } from '@/domain/time';
import { getDocument } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { findPublicLink, LINK_TOKEN_SIZE_BYTES } from '@/functions/src/pages/publicLinks';

export const MEDIA_LINK_PATH = '/m';

const LINKS_COLLECTION = 'media_links';
const LINK_LIFETIME_MS = 90 * DAY_MS;

/** Returns the public address of the message's media. A repeated send gets the same address. */
export async function createMediaLink(server: Server, message: Message): Promise<string> {
  const token = createHmac('sha256', server.settings.storage.secretAccessKey)
    .update(`${LINKS_COLLECTION}/${message.id}`)
    .digest()
    .subarray(0, LINK_TOKEN_SIZE_BYTES)
    .toString('hex');
  await runSystemTransaction(server, message.org_id, async (transaction) =>
    transaction.setPrivate(LINKS_COLLECTION, token, {
      org_id: message.org_id,
      message_id: message.id,
      expires_at: new Date(transaction.nowMs + LINK_LIFETIME_MS),
    }),
  );
  return getLinkUrl(server, token);
}

export function getLinkUrl(server: Server, token: string): string {
  return `${server.settings.publicUrl}${MEDIA_LINK_PATH}/${token}`;
}

/** Returns null if `token` is unknown or has expired. */
export async function findLinkedMessage(server: Server, token: string): Promise<Message | null> {
  const link = await findPublicLink<{ message_id: string }>(server, LINKS_COLLECTION, token);
  return link && getDocument(server, 'messages', link.message_id);
}
