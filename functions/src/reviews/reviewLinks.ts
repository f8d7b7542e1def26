import { randomBytes } from 'node:crypto';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Visit } from '@/domain/documents';
import { DAY_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { getDocument } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';

export const REVIEW_PAGE_PATH = '/review';

const LINKS_COLLECTION = 'review_links';
const LINK_LIFETIME_MS = 30 * DAY_MS;
const TOKEN_SIZE_BYTES = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function createReviewLink(
  server: Server,
  transaction: ServerTransaction,
  visit: Visit,
): string {
  const token = randomBytes(TOKEN_SIZE_BYTES).toString('hex');
  transaction.setPrivate(LINKS_COLLECTION, token, {
    org_id: visit.org_id,
    visit_id: visit.id,
    expires_at: new Date(transaction.nowMs + LINK_LIFETIME_MS),
  });
  return `${server.settings.publicUrl}${REVIEW_PAGE_PATH}/${token}`;
}

/** Returns null if `token` is unknown or has expired, or if its visit was deleted. */
export async function findLinkedVisit(server: Server, token: string): Promise<Visit | null> {
  if (!TOKEN_PATTERN.test(token)) return null;
  const snapshot = await server.firestore.collection(LINKS_COLLECTION).doc(token).get();
  const link = snapshot.data() as { visit_id: string; expires_at: Timestamp } | undefined;
  if (!link || link.expires_at.toMillis() <= server.getNowMs()) return null;
  return getDocument(server, 'visits', link.visit_id);
}
