import { z } from 'zod';
import { allowNull, daySchema, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

export const todos = defineCollection({
  scope: 'organisation',
  fields: z.object({
    owner_id: idSchema,
    assignee_id: idSchema,
    card_id: allowNull(idSchema),
    customer_id: allowNull(idSchema),
    visit_id: allowNull(idSchema),
    text: z.string(),
    due: allowNull(daySchema),
    done: z.boolean().default(false),
    done_at: allowNull(instantSchema),
    done_by_id: allowNull(idSchema),
  }),
  indexes: [['assignee_id', 'done', 'done_at'], ['owner_id', 'done'], ['card_id']],
});
