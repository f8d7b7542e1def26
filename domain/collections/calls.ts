import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';
import { mediaSchema } from './media';

export const calls = defineCollection({
  scope: 'line',
  isWindowed: true,
  fields: z.object({
    line_id: idSchema,
    customer_id: allowNull(idSchema),
    /** The customer's number; null when it was withheld. */
    number: allowNull(z.string()),
    direction: z.enum(['in', 'out']),
    status: z.enum(['ringing', 'answered', 'missed', 'voicemail', 'failed']),
    started_at: instantSchema,
    duration_s: z.int().default(0),
    user_id: allowNull(idSchema),
    returned_at: allowNull(instantSchema),
    voicemail: allowNull(mediaSchema),
    note: z.string().default(''),
  }),
  indexes: [['started_at'], ['customer_id', 'started_at']],
});
