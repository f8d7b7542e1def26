import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { MESSAGE_MAX_LENGTH } from '@/domain/texting/queueOutboundMessage';
import { getCarrierAuthorization } from '@/functions/src/carrier/messagesApi';
import type { Settings } from '@/functions/src/settings';
import type { FakeCarrier } from './FakeCarrier';
import type { SendFault } from './carrierRecords';

interface ApiError {
  status: number;
  code: number;
  message: string;
}

const SERVER_ERROR = { status: 500, code: 20500, message: 'Internal server error' };
const ERRORS_BY_FAULT: Partial<Record<SendFault, ApiError>> = {
  landline: { status: 400, code: 21614, message: 'To is not a mobile number' },
  opted_out: { status: 400, code: 21610, message: 'The recipient has opted out' },
  rate_limited: { status: 429, code: 20429, message: 'Too many requests' },
  server_error: SERVER_ERROR,
};
const BODY_TOO_LONG_ERROR = { status: 400, code: 21617, message: 'Body is too long' };
const AUTHENTICATION_ERROR = { status: 401, code: 20003, message: 'Invalid credentials' };
export const NOT_FOUND_ERROR = { status: 404, code: 20404, message: 'Resource not found' };

const sendFieldsSchema = z.object({
  From: z.e164(),
  To: z.e164(),
  Body: z.string().default(''),
  MediaUrl: z.union([z.url(), z.array(z.url())]).default([]),
  StatusCallback: z.url().nullable().default(null),
});

const listQuerySchema = z.object({
  From: z.string(),
  To: z.string(),
  PageSize: z.coerce.number().default(50),
  Page: z.coerce.number().default(0),
});

export function requireCredentials(settings: Settings): RequestHandler {
  return (request, response, next) => {
    if (request.get('Authorization') === getCarrierAuthorization(settings.carrier)) next();
    else response.status(AUTHENTICATION_ERROR.status).json(AUTHENTICATION_ERROR);
  };
}

/** The "2010-04-01" Messages API, and the media of customers' texts. */
export function createApiRouter(carrier: FakeCarrier): Router {
  const accountPath = `/2010-04-01/Accounts/${carrier.settings.carrier.accountSid}`;
  const messagesPath = `${accountPath}/Messages.json`;
  const router = Router().use(accountPath, requireCredentials(carrier.settings));

  router.post(messagesPath, express.urlencoded(), (request, response) => {
    const { From, To, Body, MediaUrl, StatusCallback } = sendFieldsSchema.parse(request.body);
    carrier.sendRequestCount += 1;
    const fault = carrier.takeFault(From);
    const error =
      Body.length > MESSAGE_MAX_LENGTH ? BODY_TOO_LONG_ERROR : fault && ERRORS_BY_FAULT[fault];
    if (error) return response.status(error.status).json(error);

    const record = carrier.acceptText(
      {
        from: From,
        to: To,
        body: Body,
        media_urls: [MediaUrl].flat(),
        status_callback: StatusCallback,
      },
      fault === 'undelivered' ? 'undelivered' : 'delivered',
    );
    return fault === 'response_lost' ? response.destroy() : response.status(201).json(record);
  });

  router.get(messagesPath, (request, response) => {
    const { From, To, PageSize, Page } = listQuerySchema.parse(request.query);
    const records = carrier.messages.filter(({ from, to }) => from === From && to === To).reverse();
    const pageSize = Math.min(PageSize, carrier.maxPageSize);
    const endIndex = (Page + 1) * pageSize;
    const nextQuery = new URLSearchParams({
      From,
      To,
      PageSize: String(pageSize),
      Page: String(Page + 1),
    });
    response.json({
      messages: records.slice(Page * pageSize, endIndex),
      next_page_uri:
        endIndex < records.length ? `${request.baseUrl}${messagesPath}?${nextQuery}` : null,
    });
  });

  return router.use(`${accountPath}/Messages/:messageSid/Media`, createMediaRouter(carrier));
}

function createMediaRouter(carrier: FakeCarrier): Router {
  const router = Router();
  router.get('/:fileId', ({ params: { fileId } }, response) => {
    const file = carrier.hostedFileIds.has(fileId) && carrier.filesById.get(fileId);
    if (!file) return response.status(NOT_FOUND_ERROR.status).json(NOT_FOUND_ERROR);
    response.type(file.contentType).set('Content-Length', String(file.bytes.length));
    if (!carrier.isMediaFailing) return response.end(file.bytes);
    return response.write(file.bytes.subarray(0, 1), () => response.destroy());
  });

  router.delete('/:fileId.json', ({ params: { fileId } }, response) => {
    if (carrier.isDeletionFailing) return response.status(SERVER_ERROR.status).json(SERVER_ERROR);
    if (carrier.hostedFileIds.delete(fileId)) return response.sendStatus(204);
    return response.status(NOT_FOUND_ERROR.status).json(NOT_FOUND_ERROR);
  });
  return router;
}
