import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import type { DevAddresses } from '@/dev/addresses';
import { createDevSettings } from '@/dev/functions/devSettings';
import { createAssistantStandIn } from './assistant';
import { createCarrierStandIn } from './carrier';
import { startMailStandIn, type MailStandIn } from './mail';
import { createMapsStandIn } from './maps';
import { createPushStandIn } from './push';
import type { StandIn } from './standIn';
import { createStorageStandIn } from './storage';
import { createVoiceStandIn } from './voice';

export interface StandIns {
  /** The given addresses, with the ports that the stand-ins were assigned. */
  addresses: DevAddresses;
  mail: MailStandIn;
  carrier: ReturnType<typeof createCarrierStandIn>;
  voice: ReturnType<typeof createVoiceStandIn>;
  storage: ReturnType<typeof createStorageStandIn>;
  maps: ReturnType<typeof createMapsStandIn>;
  assistant: ReturnType<typeof createAssistantStandIn>;
  push: ReturnType<typeof createPushStandIn>;
  close(): Promise<void>;
}

/** Serves each stand-in under its own name, as in `/carrier`. Port 0 selects a free port. */
export async function startStandIns(requestedAddresses: DevAddresses): Promise<StandIns> {
  const { host, ports } = requestedAddresses;
  const app = express();
  const httpServer = app.listen(ports.standIns, host);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const mail = await startMailStandIn(host, ports.smtp);
  const addresses = {
    ...requestedAddresses,
    standInsUrl: `http://${host}:${port}`,
    ports: { ...ports, standIns: port, smtp: mail.port },
  };

  const context = { settings: createDevSettings(addresses), httpServer };
  const standIns = {
    mail,
    carrier: createCarrierStandIn(context),
    voice: createVoiceStandIn(context),
    storage: createStorageStandIn(context),
    maps: createMapsStandIn(),
    assistant: createAssistantStandIn(),
    push: createPushStandIn(),
  };
  // The browser preview is served from another origin.
  app.use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': addresses.previewUrl,
      'Access-Control-Allow-Headers': '*',
      'Access-Control-Allow-Methods': '*',
    });
    if (request.method === 'OPTIONS') response.sendStatus(204);
    else next();
  });
  app.get('/', (_request, response) =>
    response.sendFile('index.html', { root: path.join(__dirname, 'pages') }),
  );
  app.use('/carrier', standIns.voice.restRouter);
  for (const [name, standIn] of Object.entries(standIns)) app.use(`/${name}`, standIn.router);

  return {
    ...standIns,
    addresses,
    async close() {
      await Promise.all(Object.values<StandIn>(standIns).map((standIn) => standIn.close?.()));
      httpServer.close().closeAllConnections();
    },
  };
}
