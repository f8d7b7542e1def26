import { z } from 'zod';
import { attachmentSchema } from '@/domain/collections/media';
import { idSchema } from '@/domain/fields';
import { mediaParentSchema } from '@/domain/media/mediaParents';
import { MINUTE_MS } from '@/domain/time';
import { defineRequest } from './defineRequest';

export const startUpload = defineRequest({
  name: 'startUpload',
  access: 'member',
  input: attachmentSchema,
  /** The URL to PUT the file to; null if the file has already arrived. */
  output: z.object({ upload_url: z.string().nullable() }),
});

export const completeUpload = defineRequest({
  name: 'completeUpload',
  access: 'member',
  input: attachmentSchema,
  output: z.null(),
  timeoutMs: MINUTE_MS,
});

export const getDownloadUrl = defineRequest({
  name: 'getDownloadUrl',
  access: 'member',
  input: z.object({ parent: mediaParentSchema, media_id: idSchema }),
  output: z.object({ download_url: z.string() }),
});

export const retryInboundMedia = defineRequest({
  name: 'retryInboundMedia',
  access: 'member',
  input: z.object({ message_id: idSchema, media_id: idSchema }),
  output: z.null(),
});
