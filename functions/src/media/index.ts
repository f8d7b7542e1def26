import {
  completeUpload,
  getDownloadUrl,
  retryInboundMedia,
  startUpload,
} from '@/domain/requests/media';
import { MINUTE_MS } from '@/domain/time';
import { deleteCarrierFile } from '@/functions/src/carrier/deleteCarrierFile';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import type { Feature } from '@/functions/src/core/server';
import { copyInboundMedia, restartInboundCopy } from '@/functions/src/mms/inboundMedia';
import { createMediaLinkRouter } from '@/functions/src/mms/mediaLinkRouter';
import { deleteStoredMedia, expireUpload } from './cleanupEffects';
import { deleteVisitPhotos, mediaReferenceHooks } from './mediaHooks';
import { presignMediaDownload } from './presignMediaDownload';
import { requireReadableMedia } from './readableMedia';
import { createUploadUrl, verifyUpload } from './uploads';

const DOWNLOAD_URL_LIFETIME_MS = 5 * MINUTE_MS;

export const mediaFeature: Feature = {
  requestHandlers: [
    handleRequest(startUpload, async (context, attachment) => ({
      upload_url: await createUploadUrl(context, attachment),
    })),
    handleRequest(completeUpload, async (context, attachment) => {
      await verifyUpload(context, attachment);
      return null;
    }),
    handleRequest(getDownloadUrl, async ({ server, actor }, { parent, media_id }) => {
      const media = await runUserTransaction(server, actor, (transaction) =>
        requireReadableMedia(transaction, actor.id, parent, media_id),
      );
      const { storage } = server.settings;
      return { download_url: await presignMediaDownload(storage, media, DOWNLOAD_URL_LIFETIME_MS) };
    }),
    handleRequest(retryInboundMedia, async (context, input) => {
      await restartInboundCopy(context, input);
      return null;
    }),
  ],
  writeHooks: [...mediaReferenceHooks, deleteVisitPhotos],
  effects: [copyInboundMedia, deleteCarrierFile, deleteStoredMedia, expireUpload],
  createRouter: createMediaLinkRouter,
};
