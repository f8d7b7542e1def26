import path from 'node:path';
import { Router, urlencoded } from 'express';
import { WebSocketServer } from 'ws';
import { NOT_FOUND_ERROR, requireCredentials } from '@/dev/standIns/carrier/apiRouter';
import { createPageRouter } from '@/dev/standIns/pages/createPageRouter';
import type { StandIn, StandInContext } from '@/dev/standIns/standIn';
import { findSipAccount } from '@/functions/src/calls/sipAccount';
import { CustomerPhone } from './CustomerPhone';
import { Exchange } from './Exchange';
import { SipEndpoint } from './SipEndpoint';

export interface VoiceStandIn extends StandIn {
  exchange: Exchange;
  /** The carrier's Calls and Recordings resources, which share their base URL with Messages. */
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

  return {
    router: createPageRouter(path.join(__dirname, 'page/CustomerPhonePage.tsx')),
    restRouter: createRestRouter(exchange),
    exchange,
    close() {
      for (const socket of webSocketServer.clients) socket.terminate();
      webSocketServer.close();
    },
  };
}

function createRestRouter({ settings, dialedLegsById, recordingsBySid }: Exchange): Router {
  const resources = Router();
  resources.post('/Calls/:legId.json', urlencoded(), (request, response) => {
    const leg = dialedLegsById.get(request.params.legId);
    if (!leg) return void response.status(NOT_FOUND_ERROR.status).json(NOT_FOUND_ERROR);
    leg.redirectUrl = request.body.Url;
    leg.emit('redirect');
    response.json({ sid: leg.id, status: 'in-progress' });
  });

  resources.get('/Recordings/:recordingSid', (request, response) => {
    const wav = recordingsBySid.get(request.params.recordingSid);
    if (wav) response.type('audio/wav').send(wav);
    else response.status(NOT_FOUND_ERROR.status).json(NOT_FOUND_ERROR);
  });

  resources.delete('/Recordings/:recordingSid.json', (request, response) => {
    if (recordingsBySid.delete(request.params.recordingSid)) response.sendStatus(204);
    else response.status(NOT_FOUND_ERROR.status).json(NOT_FOUND_ERROR);
  });
  return Router().use('/2010-04-01/Accounts/:accountSid', requireCredentials(settings), resources);
}
