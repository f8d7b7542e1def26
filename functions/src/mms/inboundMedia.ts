import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { mediaSchema, type Media } from '@/domain/collections/media';
import { getMediaType, getSafeFileName, parseMime } from '@/domain/media/mediaTypes';
import { retryInboundMedia } from '@/domain/requests/media';
import { deleteCarrierFile } from '@/functions/src/carrier/deleteCarrierFile';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineEffect } from '@/functions/src/core/effects';
import type { RequestContext } from '@/functions/src/core/requestHandlers';
import { runSystemTransaction, runUserTransaction } from '@/functions/src/core/runTransaction';
import { hasContentSignature } from '@/functions/src/media/contentSignature';
import { requireReadableMedia } from '@/functions/src/media/readableMedia';
import type { Settings } from '@/functions/src/settings';
import { putVerifiedObject } from '@/functions/src/storage/objectStorage';
import { downloadCarrierMedia } from './downloadCarrierMedia';

/** Private, because a carrier's media URL may need no credentials. */
const PENDING_COPIES_COLLECTION = 'pending_media_copies';

/** A webhook names a file's REST resource only in its URL. A file with another URL is not deleted. */
const MEDIA_RESOURCE_PATTERN = /Messages\/[\w-]+\/Media\/[\w-]+/;

interface PendingCopy {
  source_url: string;
  key: string;
  mime: string;
}

type MessageMediaIds = z.output<typeof retryInboundMedia.input>;

export interface InboundMediaSource {
  url: string;
  contentType: string;
}

/** Schedules a copy of each file from the carrier, and returns the message's `media`. */
export function recordInboundMedia(
  transaction: ServerTransaction,
  messageId: string,
  sources: InboundMediaSource[],
): Media[] {
  return sources.map((source, index) => {
    const id = `${messageId}-${index}`;
    const key = `${transaction.orgId}/inbound/${id}`;
    const mime = parseMime(source.contentType);
    const copy: PendingCopy = { source_url: source.url, key, mime };
    transaction.setPrivate(PENDING_COPIES_COLLECTION, id, { ...copy, org_id: transaction.orgId });
    transaction.recordEffect(copyInboundMedia, { message_id: messageId, media_id: id });
    return mediaSchema.parse({
      id,
      url: key,
      type: getMediaType(mime),
      name: getSafeFileName({ name: `Attachment ${index + 1}`, mime }),
      mime,
      size_bytes: 0,
      copy_status: 'pending',
    });
  });
}

export const copyInboundMedia = defineEffect({
  name: 'copyInboundMedia',
  payload: retryInboundMedia.input,
  async run({ server, orgId, isLastAttempt }, ids) {
    const copy = await runSystemTransaction(server, orgId, (transaction) =>
      transaction.getPrivate<PendingCopy>(PENDING_COPIES_COLLECTION, ids.media_id),
    );
    if (!copy) return;
    const resource_path = MEDIA_RESOURCE_PATTERN.exec(copy.source_url)?.[0];
    try {
      const changes = await copyFromCarrier(server.settings, copy);
      await runSystemTransaction(server, orgId, async (transaction) => {
        await updateMessageMedia(transaction, ids, changes);
        transaction.deletePrivate(PENDING_COPIES_COLLECTION, ids.media_id);
        if (resource_path) transaction.recordEffect(deleteCarrierFile, { resource_path });
      });
    } catch (error) {
      if (!isLastAttempt) throw error;
      logger.error(`The last attempt to copy media ${ids.media_id} failed`, error);
      await runSystemTransaction(server, orgId, (transaction) =>
        updateMessageMedia(transaction, ids, { copy_status: 'failed' }),
      );
    }
  },
});

/** Starts a new series of attempts for a copy that has failed. */
export function restartInboundCopy(
  { server, actor }: RequestContext,
  ids: MessageMediaIds,
): Promise<void> {
  return runUserTransaction(server, actor, async (transaction) => {
    const parent = { collection: 'messages', id: ids.message_id } as const;
    const media = await requireReadableMedia(transaction, actor.id, parent, ids.media_id);
    if (media.copy_status !== 'failed') return;
    await updateMessageMedia(transaction, ids, { copy_status: 'pending' });
    transaction.recordEffect(copyInboundMedia, ids);
  });
}

async function copyFromCarrier(
  settings: Settings,
  { source_url, key, mime }: PendingCopy,
): Promise<Partial<Media>> {
  const content = await downloadCarrierMedia(settings.carrier, source_url);
  const declaredType = getMediaType(mime);
  const type = hasContentSignature(declaredType, content) ? declaredType : 'document';
  await putVerifiedObject(settings.storage, key, content, mime);
  return { type, size_bytes: content.length, copy_status: 'copied' };
}

async function updateMessageMedia(
  transaction: ServerTransaction,
  { message_id, media_id }: MessageMediaIds,
  changes: Partial<Media>,
): Promise<void> {
  const message = await transaction.get('messages', message_id);
  if (!message) return;
  await transaction.update('messages', message_id, {
    media: message.media.map((media) => (media.id === media_id ? { ...media, ...changes } : media)),
  });
}
