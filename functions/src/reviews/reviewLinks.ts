import { randomBytes } from 'node:crypto';
import type { Visit } from '@/domain/documents';
import { DAY_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { getDocument } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';
import { findPublicLink, LINK_TOKEN_SIZE_BYTES } from '@/functions/src/pages/publicLinks';

export const REVIEW_PAGE_PATH = '/review';

const LINKS_COLLECTION = 'review_links';
const LINK_LIFETIME_MS = 30 * DAY_MS;

export function createReviewLink(
  server: Server,
  transaction: ServerTransaction,
  visit: Visit,
): string {
  const token = randomBytes(LINK_TOKEN_SIZE_BYTES).toString('hex');
  transaction.setPrivate(LINKS_COLLECTION, token, {
    org_id: visit.org_id,
    visit_id: visit.id,
    expires_at: new Date(transaction.nowMs + LINK_LIFETIME_MS),
  });
  return `${server.settings.publicUrl}${REVIEW_PAGE_PATH}/${token}`;
}

/** Returns null if `token` is unknown or has expired, or if its visit was deleted. */
export async function findLinkedVisit(server: Server, token: string): Promise<Visit | null> {
  const link = await findPublicLink<{ visit_id: string }>(server, LINKS_COLLECTION, token);
  return link && getDocument(server, 'visits', link.visit_id);
}
