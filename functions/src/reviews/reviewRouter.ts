import { Router, type Request } from 'express';
import type { Review, Visit } from '@/domain/documents';
import { getReviewId } from '@/domain/reviews/reviewRequests';
import { getDocument } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { limitFormSize, tryCountClientPost } from '@/functions/src/pages/formLimits';
import { EMPTY_FORM, parseForm } from '@/functions/src/pages/forms';
import { sendPage, type Page } from '@/functions/src/pages/sendPage';
import { REVIEW_PAGE_PATH, findLinkedVisit } from './reviewLinks';
import {
  EXPIRED_LINK_PAGE,
  createReviewFormPage,
  createReviewSavedPage,
  createUsedLinkPage,
  reviewFormSchema,
} from './reviewPages';

interface ReviewTarget {
  visit: Visit;
  companyName: string;
}

/** Opening a link does not use it up, because messaging apps open links to preview them. */
export function createReviewRouter(server: Server): Router {
  const router = Router();
  router
    .route(`${REVIEW_PAGE_PATH}/:token`)
    .all(limitFormSize)
    .get(async (request, response) => {
      const target = await findReviewTarget(server, request.params.token);
      sendPage(response, target ? await openReviewForm(server, target) : EXPIRED_LINK_PAGE);
    })
    .post(async (request, response) => {
      const target = await findReviewTarget(server, request.params.token);
      sendPage(response, target ? await submitReview(server, target, request) : EXPIRED_LINK_PAGE);
    });
  return router;
}

async function findReviewTarget(server: Server, token: string): Promise<ReviewTarget | null> {
  const visit = await findLinkedVisit(server, token);
  if (!visit) return null;
  const organisation = await getDocument(server, 'organisations', visit.org_id);
  return organisation && { visit, companyName: organisation.name };
}

async function openReviewForm(server: Server, { visit, companyName }: ReviewTarget): Promise<Page> {
  const review = await getDocument(server, 'reviews', getReviewId(visit.id));
  return review ? createUsedLinkPage(companyName) : createReviewFormPage(companyName, EMPTY_FORM);
}

async function submitReview(
  server: Server,
  { visit, companyName }: ReviewTarget,
  request: Request,
): Promise<Page> {
  const { form, data } = parseForm(reviewFormSchema, request);
  const isRateLimited = !(await tryCountClientPost(server, request));
  if (isRateLimited || !data) return createReviewFormPage(companyName, { ...form, isRateLimited });
  return (await saveFirstReview(server, visit, data))
    ? createReviewSavedPage(companyName, data.rating)
    : createUsedLinkPage(companyName);
}

/** Returns false, and changes nothing, if the visit already has a review. */
function saveFirstReview(
  server: Server,
  visit: Visit,
  content: Pick<Review, 'rating' | 'text'>,
): Promise<boolean> {
  const reviewId = getReviewId(visit.id);
  return runSystemTransaction(server, visit.org_id, async (transaction) => {
    if (await transaction.get('reviews', reviewId)) return false;
    await transaction.create('reviews', reviewId, {
      ...content,
      visit_id: visit.id,
      customer_id: visit.customer_id,
    });
    return true;
  });
}
