import { Router } from 'express';
import type { Media } from '@/domain/collections/media';
import { HOUR_MS } from '@/domain/time';
import type { Server } from '@/functions/src/core/server';
import { getMmsCopyKey } from '@/functions/src/media/objectKeys';
import { getObject, presignDownload } from '@/functions/src/storage/objectStorage';
import { MEDIA_LINK_PATH, findLinkedMessage } from './mediaLinks';

/** A browser keeps requesting ranges of the redirect's target while a video plays. */
const PLAYBACK_URL_LIFETIME_MS = HOUR_MS;

/** Serves a sent message's media to the carrier and the customer, who have only the link. */
export function createMediaLinkRouter(server: Server): Router {
  const { storage } = server.settings;
  const router = Router();

  async function findMedia(params: { token: string; index: string }): Promise<Media | undefined> {
    const message = await findLinkedMessage(server, params.token);
    return message?.media[Number(params.index)];
  }

  // Carriers send HEAD as well as GET, and a presigned URL is valid for only one method.
  router.get('/:token/photos/:index.jpg', async (request, response) => {
    const media = await findMedia(request.params);
    if (media?.type !== 'image') return void response.sendStatus(404);
    response.type('image/jpeg').send(await getObject(storage, getMmsCopyKey(media.url)));
  });

  // A video exceeds the size of a Function's response, so the storage serves it.
  router.get('/:token/files/:index', async (request, response) => {
    const media = await findMedia(request.params);
    if (!media) return void response.sendStatus(404);
    response
      .set('Cache-Control', 'no-store')
      .redirect(await presignDownload(storage, media.url, PLAYBACK_URL_LIFETIME_MS));
  });

  return Router().use(MEDIA_LINK_PATH, router);
}
