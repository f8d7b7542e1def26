import express, { Router } from 'express';
import { z } from 'zod';
import type { FakeCarrier } from './FakeCarrier';
import { SEND_FAULTS, type SendFault } from './carrierRecords';

const customerTextSchema = z.object({
  from: z.string(),
  to: z.string(),
  body: z.string().default(''),
  media: z.array(z.object({ contentType: z.string(), base64: z.string() })).default([]),
});

const faultSchema = z.object({
  line: z.string(),
  fault: z.custom<SendFault>((value) => Object.hasOwn(SEND_FAULTS, String(value))),
});

/** What the customer's phone page and the end-to-end tests call. `line` is a business number. */
export function createCustomerRouter(carrier: FakeCarrier): Router {
  const router = Router().use(express.json({ limit: '64mb' }));
  router.get('/texts', ({ query }, response) => {
    response.json(
      carrier.messages.filter(({ from, to }) => from === query.line || to === query.line),
    );
  });
  router.post('/texts', async (request, response) => {
    const text = customerTextSchema.parse(request.body);
    const media = text.media.map(({ contentType, base64 }) => ({
      contentType,
      bytes: Buffer.from(base64, 'base64'),
    }));
    const { status } = await carrier.sendCustomerText({ ...text, media });
    response.sendStatus(status);
  });
  router.get('/faults', ({ query }, response) => {
    response.json(carrier.listFaults(String(query.line)));
  });
  router.post('/faults', (request, response) => {
    const { line, fault } = faultSchema.parse(request.body);
    carrier.failNextSend(line, fault);
    response.sendStatus(204);
  });
  router.get('/media/:fileId', (request, response) => {
    const file = carrier.filesById.get(request.params.fileId);
    if (file) response.type(file.contentType).end(file.bytes);
    else response.sendStatus(404);
  });
  return router;
}
