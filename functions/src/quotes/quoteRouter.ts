import { Router, type Request } from 'express';
import type { Organisation } from '@/domain/documents';
import { idSchema } from '@/domain/fields';
import { formatPhoneNumber } from '@/domain/phone';
import { QUOTE_FORM_PATH } from '@/domain/quotes/quoteFormUrl';
import { createQuoteFormSchema } from '@/domain/quotes/quoteRequest';
import { HOUR_MS } from '@/domain/time';
import { getDocument } from '@/functions/src/core/documentReads';
import type { RateLimit } from '@/functions/src/core/rateLimit';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import {
  limitFormSize,
  tryConsumeRateLimit,
  tryCountClientPost,
} from '@/functions/src/pages/formLimits';
import { EMPTY_FORM, parseForm } from '@/functions/src/pages/forms';
import { sendPage, type Page } from '@/functions/src/pages/sendPage';
import { UNAVAILABLE_FORM_PAGE, createQuoteFormPage, createQuoteSavedPage } from './quotePages';
import { saveQuoteRequest } from './saveQuoteRequest';

/** Bounds the leads and notifications that many clients together can cause. */
export const ORGANISATION_QUOTE_LIMIT: RateLimit = {
  name: 'quote_request',
  maxCount: 100,
  windowMs: HOUR_MS,
};

export function createQuoteRouter(server: Server): Router {
  const router = Router();
  router
    .route(`${QUOTE_FORM_PATH}/:orgId`)
    .all(limitFormSize)
    .get(async (request, response) => {
      const organisation = await findOrganisation(server, request.params.orgId);
      if (!organisation) return sendPage(response, UNAVAILABLE_FORM_PAGE);
      sendPage(response, createQuoteFormPage(organisation.name, EMPTY_FORM));
    })
    .post(async (request, response) => {
      const organisation = await findOrganisation(server, request.params.orgId);
      if (!organisation) return sendPage(response, UNAVAILABLE_FORM_PAGE);
      sendPage(response, await submitQuoteForm(server, organisation, request));
    });
  return router;
}

async function findOrganisation(server: Server, orgId: string): Promise<Organisation | null> {
  return idSchema.safeParse(orgId).success ? getDocument(server, 'organisations', orgId) : null;
}

async function submitQuoteForm(
  server: Server,
  { id: orgId, name, country }: Organisation,
  request: Request,
): Promise<Page> {
  const { form, data: quote } = parseForm(createQuoteFormSchema(country), request);
  const isRateLimited = !(await tryCountClientPost(server, request));
  if (isRateLimited || !quote) return createQuoteFormPage(name, { ...form, isRateLimited });
  if (!(await tryConsumeRateLimit(server, ORGANISATION_QUOTE_LIMIT, orgId))) {
    return createQuoteFormPage(name, { ...form, isRateLimited: true });
  }
  const isSaved = await runSystemTransaction(server, orgId, (transaction) =>
    saveQuoteRequest(transaction, quote),
  );
  return isSaved
    ? createQuoteSavedPage(name, formatPhoneNumber(quote.phone, country))
    : UNAVAILABLE_FORM_PAGE;
}
