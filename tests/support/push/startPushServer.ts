import { once } from 'node:events';
import { connect, type AddressInfo, type Server, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';

export const LOOPBACK_HOST = '127.0.0.1';

/** Runs an HTTP or HTTP/2 `server` on loopback. It records requests and answers with `reply`. */
export async function startPushServer(server: Server) {
  const sockets: Socket[] = [];
  const pushServer = {
    requests: [] as { path: string; headers: Record<string, string>; body }[],
    /** `disconnect` drops the connection in the middle of a request. */
    reply: { status: 200, body: {} } as { status: number; body: object } | 'disconnect',
    /** Opens a socket without TLS, for a client to use in place of its own. */
    createConnection: () => connect((server.address() as AddressInfo).port, LOOPBACK_HOST),
    close() {
      server.close();
      destroySockets();
    },
  };

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  server.on('connection', (socket) => sockets.push(socket));
  server.on('request', async (request, response) => {
    const body = JSON.parse(await text(request));
    pushServer.requests.push({ path: request.url, headers: request.headers, body });
    if (pushServer.reply === 'disconnect') return destroySockets();
    response.writeHead(pushServer.reply.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(pushServer.reply.body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return pushServer;
}

export type PushServer = Awaited<ReturnType<typeof startPushServer>>;
