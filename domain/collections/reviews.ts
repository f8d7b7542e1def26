import { z } from 'zod';
import { allowNull, idSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

export const reviews = defineCollection({
  scope: 'organisation',
  fields: z.object({
    customer_id: allowNull(idSchema),
    visit_id: allowNull(idSchema),
    rating: z.int().min(1).max(5),
    text: z.string(),
    handled: z.boolean().default(false),
  }),
  indexes: [['handled', 'created_at'], ['customer_id']],
});
