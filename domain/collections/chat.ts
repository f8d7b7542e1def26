import { z } from 'zod';
import { idSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';
import { mediaSchema } from './media';

export const teamChats = defineCollection({
  scope: 'members',
  fields: z.object({ member_ids: z.array(idSchema), name: z.string().default('') }),
});

export const teamMessages = defineCollection({
  scope: 'chat',
  isWindowed: true,
  fields: z.object({
    owner_id: idSchema,
    chat_id: idSchema,
    author_id: idSchema,
    body: z.string(),
    media: z.array(mediaSchema).default([]),
  }),
  indexes: [['chat_id', 'created_at']],
});
