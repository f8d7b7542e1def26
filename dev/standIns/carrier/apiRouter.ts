import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { MESSAGE_MAX_LENGTH } from '@/domain/texting/queueOutboundMessage';
import { getCarrierAuthorization } from '@/functions/src/carrier/messagesApi';
import type { FakeCarrier } from './FakeCarrier';
import type { SendFault } from './carrierRecords';

interface ApiError {
  status: number;
  code: number;
  message: string;
}

const ERRORS_BY_FAULT: Partial<Record<SendFault, ApiError>> = {
  landline: { status: 400, code: 21614, message: 'To is not a mobile number' },
  opted_out: { status: 400, code: 21610, message: 'The recipient has opted out' },
  rate_limited: { status: 429, code: 20429, message: 'Too many requests' },
  server_error: { status: 500, code: 20500, message: 'Internal server error' },
};
const BODY_TOO_LONG_ERROR = { status: 400, code: 21617, message: 'Body is too long' };
const AUTHENTICATION_ERROR = { status: 401, code: 20003, message: 'Invalid credentials' };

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

/** The "2010-04-01" Messages API, and the media of customers' texts. */
export function createApiRouter(carrier: FakeCarrier): Router {
  const settings = carrier.settings.carrier;
  const messagesPath = `/2010-04-01/Accounts/${settings.accountSid}/Messages.json`;
  const requireCredentials: RequestHandler = (request, response, next) => {
    if (request.get('Authorization') === getCarrierAuthorization(settings)) next();
    else response.status(AUTHENTICATION_ERROR.status).json(AUTHENTICATION_ERROR);
  };
  const router = Router().use([messagesPath, '/media'], requireCredentials);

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

  router.get('/media/:fileId', (request, response) => {
    const file = carrier.filesById.get(request.params.fileId);
    if (!file) return response.sendStatus(404);
    response.type(file.contentType).set('Content-Length', String(file.bytes.length));
    if (!carrier.isMediaFailing) return response.end(file.bytes);
    return response.write(file.bytes.subarray(0, 1), () => response.destroy());
  });
  return router;
}
