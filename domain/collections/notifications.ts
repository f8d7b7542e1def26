import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

export const notifications = defineCollection({
  scope: 'user',
  isWindowed: true,
  fields: z.object({
    user_id: idSchema,
    kind: z.enum([
      'chat',
      'tag',
      'reply',
      'todo',
      'text',
      'text_failed',
      'handover',
      'missed_call',
      'visit',
      'lead',
      'review',
    ]),
    target_type: z.enum(['chat', 'card', 'todo', 'conversation', 'call', 'visit', 'review']),
    target_id: idSchema,
    /** Set when the content belongs to a line, so that it is removed with the line assignment. */
    line_id: allowNull(idSchema),
    title: z.string(),
    body: z.string(),
    read: z.boolean().default(false),
    at: instantSchema,
  }),
  indexes: [['read', 'at']],
});

export const devices = defineCollection({
  scope: 'user',
  fields: z.object({ user_id: idSchema, platform: z.enum(['ios', 'android']) }),
});
