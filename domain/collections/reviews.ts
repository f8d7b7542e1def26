import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

export const reviews = defineCollection({
  scope: 'organisation',
  fields: z.object({
    customer_id: allowNull(idSchema),
    visit_id: allowNull(idSchema),
    rating: z.int().min(1).max(5),
    text: z.string(),
    handled: z.boolean().default(false),
    handled_at: allowNull(instantSchema),
    handled_by_id: allowNull(idSchema),
  }),
  indexes: [['handled', 'created_at'], ['handled', 'rating'], ['customer_id']],
});
