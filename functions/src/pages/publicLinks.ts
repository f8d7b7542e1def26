import type { Timestamp } from 'firebase-admin/firestore';
import { getPrivateDocument } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';

export const LINK_TOKEN_SIZE_BYTES = 16;
const LINK_TOKEN_PATTERN = new RegExp(`^[0-9a-f]{${2 * LINK_TOKEN_SIZE_BYTES}}$`);

/** Returns the record of a link to a public page, or null if `token` is unknown or has expired. */
export async function findPublicLink<Fields>(
  server: Server,
  collection: string,
  token: string,
): Promise<Fields | null> {
  if (!LINK_TOKEN_PATTERN.test(token)) return null;
  const link = await getPrivateDocument<Fields & { expires_at: Timestamp }>(
    server,
    collection,
    token,
  );
  return link && link.expires_at.toMillis() > server.getNowMs() ? link : null;
}
