import path from 'node:path';
import { json } from 'express';
import { createPageRouter } from '@/dev/standIns/pages/createPageRouter';
import type { StandIn } from '@/dev/standIns/standIn';
import type { AddressedPush, PushResult } from '@/functions/src/push/pushMessage';
import { PreviewConnections } from './PreviewConnections';

export interface PushStandIn extends StandIn {
  /** The accepted pushes, oldest first. */
  pushes: AddressedPush[];
  faultsByToken: Map<string, 'unregistered' | 'unavailable' | 'stalled'>;
}

/** Replaces APNs and FCM: records each push, and delivers it to the browser preview. */
export function createPushStandIn(): PushStandIn {
  const router = createPageRouter(path.join(__dirname, 'PushPage.tsx')).use(json());
  const standIn: PushStandIn = {
    router,
    pushes: [],
    faultsByToken: new Map(),
  };
  const previews = new PreviewConnections();

  router.get('/events/:token', (request, response) =>
    previews.connect(request.params.token, response),
  );

  router.get('/messages', (_request, response) => response.json(standIn.pushes));
  router.post('/messages', (request, response) => {
    const push: AddressedPush = request.body;
    switch (standIn.faultsByToken.get(push.token)) {
      case 'stalled':
        break;
      case 'unavailable':
        response.sendStatus(503);
        break;
      case 'unregistered':
        response.json({ status: 'unregistered', sinceMs: null } satisfies PushResult);
        break;
      default:
        standIn.pushes.push(push);
        previews.sendEvent(push.token, push);
        response.json({ status: 'sent' } satisfies PushResult);
    }
  });
  router.post('/messages/:index/tap', (request, response) => {
    const push = standIn.pushes[Number(request.params.index)];
    if (push?.type !== 'alert') return void response.sendStatus(404);
    previews.sendEvent(push.token, { type: 'tap', payload: push.payload });
    response.sendStatus(204);
  });

  return standIn;
}
