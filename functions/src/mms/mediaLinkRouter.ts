import { Router } from 'express';
import type { Media } from '@/domain/collections/media';
import { includePosters } from '@/domain/media/attachments';
import { HOUR_MS } from '@/domain/time';
import type { Server } from '@/functions/src/core/server';
import { getMmsCopyKey } from '@/functions/src/media/objectKeys';
import { presignMediaDownload } from '@/functions/src/media/presignMediaDownload';
import { sendPage } from '@/functions/src/pages/sendPage';
import { getObject } from '@/functions/src/storage/objectStorage';
import { MEDIA_LINK_PATH, findLinkedMessage, getLinkUrl } from './mediaLinks';
import { EXPIRED_LINK_PAGE, buildMediaPage } from './mediaPage';

/** A browser keeps requesting ranges of the redirect's target while a video plays. */
const PLAYBACK_URL_LIFETIME_MS = HOUR_MS;

/** Serves a sent message's media to the carrier and the customer, who have only the link. */
export function createMediaLinkRouter(server: Server): Router {
  const { storage } = server.settings;
  const router = Router();

  async function findMedia(params: { token: string; mediaId: string }): Promise<Media | undefined> {
    const message = await findLinkedMessage(server, params.token);
    return includePosters(message?.media ?? []).find(({ id }) => id === params.mediaId);
  }

  router.get('/:token', async ({ params: { token } }, response) => {
    const message = await findLinkedMessage(server, token);
    if (!message) return sendPage(response, EXPIRED_LINK_PAGE);
    sendPage(response, await buildMediaPage(server, message, getLinkUrl(server, token)));
  });

  // Carriers send HEAD as well as GET, and a presigned URL is valid for only one method.
  router.get('/:token/photos/:mediaId.jpg', async (request, response) => {
    const media = await findMedia(request.params);
    if (media?.type !== 'image') return sendPage(response, EXPIRED_LINK_PAGE);
    response.type('image/jpeg').send(await getObject(storage, getMmsCopyKey(media.url)));
  });

  // A video exceeds the size of a Function's response, so the storage serves it.
  router.get('/:token/files/:mediaId', async (request, response) => {
    const media = await findMedia(request.params);
    if (!media) return sendPage(response, EXPIRED_LINK_PAGE);
    response
      .set('Cache-Control', 'no-store')
      .redirect(await presignMediaDownload(storage, media, PLAYBACK_URL_LIFETIME_MS));
  });

  return Router().use(MEDIA_LINK_PATH, router);
}
