import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { MAX_FILE_SIZE_BYTES } from '@/domain/media/attachments';
import { downloadCarrierMedia } from './downloadCarrierMedia';

const servers: Server[] = [];

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

async function startServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

const echoAuthorization: RequestListener = (request, response) =>
  response.end(request.headers.authorization ?? 'none');

async function downloadText(baseUrl: string, url: string) {
  return String(
    await downloadCarrierMedia({ baseUrl, accountSid: 'AC1', authToken: 'token' }, url),
  );
}

test('credentials are sent to the origin of the carrier', async () => {
  const carrierUrl = await startServer(echoAuthorization);

  expect(await downloadText(`${carrierUrl}/api`, `${carrierUrl}/media`)).toBe(
    `Basic ${btoa('AC1:token')}`,
  );
});

test('credentials are not sent to another origin', async () => {
  const carrierUrl = await startServer(echoAuthorization);
  const otherUrl = await startServer(echoAuthorization);

  expect(await downloadText(carrierUrl, otherUrl)).toBe('none');
});

test('credentials do not follow a redirect to another origin', async () => {
  const otherUrl = await startServer(echoAuthorization);
  const carrierUrl = await startServer((_request, response) =>
    response.writeHead(307, { Location: otherUrl }).end(),
  );

  expect(await downloadText(carrierUrl, carrierUrl)).toBe('none');
});

test('an error response is not returned as media', async () => {
  const carrierUrl = await startServer((_request, response) =>
    response.writeHead(404).end('Not found'),
  );

  await expect(downloadText(carrierUrl, carrierUrl)).rejects.toThrow('HTTP 404');
});

test('a file over the size limit is refused', async () => {
  const carrierUrl = await startServer((_request, response) =>
    response.end(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1)),
  );

  await expect(downloadText(carrierUrl, carrierUrl)).rejects.toThrow('exceeds');
});

test('an empty response is not returned as media', async () => {
  const carrierUrl = await startServer((_request, response) => response.end());

  await expect(downloadText(carrierUrl, carrierUrl)).rejects.toThrow('empty body');
});
