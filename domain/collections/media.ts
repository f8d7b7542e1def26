import { z } from 'zod';
import { allowNull, idSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

const FILE_NAME_MAX_LENGTH = 255;

/** A file as a command's input describes it. */
export const attachmentSchema = z.object({
  id: idSchema,
  type: z.enum(['image', 'video', 'audio', 'document']),
  name: z.string().max(FILE_NAME_MAX_LENGTH),
  mime: z.string().max(255),
  size_bytes: z.int().min(0),
  width: allowNull(z.int()),
  height: allowNull(z.int()),
  duration_ms: allowNull(z.int()),
  /** Present if a JPEG frame of the video is stored beside it. */
  poster_size_bytes: z.int().min(1).optional(),
});

export type Attachment = z.output<typeof attachmentSchema>;

/** A stored attachment. `url` is relative to the bucket; clients download through a signed URL. */
export const mediaSchema = attachmentSchema.extend({
  url: z.string(),
  /** The progress of copying a customer's file from the carrier. Absent from other media. */
  copy_status: z.enum(['pending', 'copied', 'failed']).optional(),
});

export type Media = z.output<typeof mediaSchema>;

/** A card's file or a visit's photo. The id equals the attachment's. */
export const files = defineCollection({
  scope: 'organisation',
  fields: mediaSchema.omit({ id: true }).extend({
    owner_id: idSchema,
    card_id: allowNull(idSchema),
    visit_id: allowNull(idSchema),
  }),
  indexes: [['card_id'], ['visit_id']],
});
