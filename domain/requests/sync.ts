import { z } from 'zod';
import { metadataSchema } from '@/domain/collections/defineCollection';
import { idSchema, instantSchema } from '@/domain/fields';
import { defineRequest } from './defineRequest';

/** Like every member request, it also tells the phone when its sign-in has been revoked. */
export const getServerTime = defineRequest({
  name: 'getServerTime',
  access: 'member',
  input: z.null(),
  output: instantSchema,
});

export const executeCommand = defineRequest({
  name: 'executeCommand',
  access: 'member',
  input: z.object({
    client_id: idSchema.max(64),
    name: z.string().max(64),
    input: z.unknown(),
    /** How long ago the user acted. A duration, because the phone's clock may be wrong. */
    queued_duration_ms: z.number().nonnegative().default(0),
  }),
  /** The written documents that the caller may read. A later server may name new collections. */
  output: z.array(z.object({ collection: z.string(), document: metadataSchema.loose() })),
});
