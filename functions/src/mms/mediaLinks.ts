import { createHmac } from 'node:crypto';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Message } from '@/domain/documents';
import { DAY_MS } from '@/domain/time';
import { getDocument } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';

export const MEDIA_LINK_PATH = '/m';

const LINKS_COLLECTION = 'media_links';
const LINK_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_LENGTH = 32;
const TOKEN_PATTERN = new RegExp(`^[0-9a-f]{${TOKEN_LENGTH}}$`);

interface MediaLinkRecord {
  message_id: string;
  expires_at: Timestamp;
}

/** Returns the public address of the message's media. A repeated send gets the same address. */
export async function createMediaLink(server: Server, message: Message): Promise<string> {
  const token = createHmac('sha256', server.settings.storage.secretAccessKey)
    .update(`${LINKS_COLLECTION}/${message.id}`)
    .digest('hex')
    .slice(0, TOKEN_LENGTH);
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
  if (!TOKEN_PATTERN.test(token)) return null;
  const snapshot = await server.firestore.collection(LINKS_COLLECTION).doc(token).get();
  const link = snapshot.data() as MediaLinkRecord | undefined;
  if (!link || link.expires_at.toMillis() <= server.getNowMs()) return null;
  return getDocument(server, 'messages', link.message_id);
}
