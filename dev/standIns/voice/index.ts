import path from 'node:path';
import { Router, urlencoded } from 'express';
import { WebSocketServer } from 'ws';
import { createPageRouter } from '@/dev/standIns/pages/createPageRouter';
import type { StandIn, StandInContext } from '@/dev/standIns/standIn';
import { findSipAccount } from '@/functions/src/calls/sipAccount';
import { getCarrierAuthorization } from '@/functions/src/carrier/messagesApi';
import { CustomerPhone } from './CustomerPhone';
import { Exchange } from './Exchange';
import { SipEndpoint } from './SipEndpoint';

export interface VoiceStandIn extends StandIn {
  exchange: Exchange;
  /** The Calls resource of the carrier's REST API, which shares its base URL with Messages. */
  restRouter: Router;
}

/** The voice half of a carrier: SIP for members' phones, and a page that is the customer's phone. */
export function createVoiceStandIn({ settings, httpServer }: StandInContext): VoiceStandIn {
  const account = findSipAccount(settings);
  if (!account) throw new Error('The voice stand-in needs settings.voice');
  const exchange = new Exchange(settings);
  const sipEndpoint = new SipEndpoint(account, (leg) => void exchange.runCall(leg, '/voice/sip'));

  const webSocketServer = new WebSocketServer({ server: httpServer });
  webSocketServer.on('connection', (socket, request) => {
    socket.on('error', console.error);
    const { pathname, searchParams } = new URL(request.url ?? '', account.websocket_url);
    if (pathname === '/voice/sip') return sipEndpoint.acceptSocket(socket);
    const number = searchParams.get('number') ?? 'anonymous';
    const phone = new CustomerPhone(socket, number, (leg) => void exchange.runIncomingCall(leg));
    exchange.phones.add(phone);
    socket.on('close', () => exchange.phones.delete(phone));
  });

  const router = createPageRouter(path.join(__dirname, 'page/CustomerPhonePage.tsx'));
  router.get('/recordings/:legId', (request, response) => {
    const wav = exchange.recordingsByLegId.get(request.params.legId);
    if (wav) response.type('audio/wav').send(wav);
    else response.sendStatus(404);
  });

  return {
    router,
    restRouter: createRestRouter(exchange),
    exchange,
    close() {
      for (const socket of webSocketServer.clients) socket.terminate();
      webSocketServer.close();
    },
  };
}

function createRestRouter(exchange: Exchange): Router {
  const expectedAuthorization = getCarrierAuthorization(exchange.settings.carrier);
  return Router().post(
    '/2010-04-01/Accounts/:accountSid/Calls/:legId.json',
    urlencoded(),
    (request, response) => {
      if (request.get('Authorization') !== expectedAuthorization)
        return void response.sendStatus(401);
      const leg = exchange.dialedLegsById.get(request.params.legId);
      if (!leg) return void response.status(404).json({ code: 20404 });
      leg.redirectUrl = request.body.Url;
      leg.emit('redirect');
      response.json({ sid: leg.id, status: 'in-progress' });
    },
  );
}
