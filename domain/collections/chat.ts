import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';
import { mediaSchema } from './media';

const messageSummarySchema = z.object({
  id: idSchema,
  author_id: idSchema,
  /** `body` is empty unless this is `text`. */
  content_type: z.enum(['text', 'card', 'deleted', ...mediaSchema.shape.type.options]),
  body: z.string(),
  at: instantSchema,
});

export type TeamMessageSummary = z.output<typeof messageSummarySchema>;

const chatEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('renamed'), name: z.string() }),
  z.object({ kind: z.literal('added'), user_ids: z.array(idSchema) }),
  z.object({ kind: z.literal('left') }),
]);

export type ChatEvent = z.output<typeof chatEventSchema>;

export const teamChats = defineCollection({
  scope: 'members',
  fields: z.object({
    kind: z.enum(['direct', 'group']).default('group'),
    member_ids: z.array(idSchema),
    /** Empty for a direct chat, and for a group that is shown by its members' names. */
    name: z.string().default(''),
    last_sequence: z.int().default(0),
    last_message: allowNull(messageSummarySchema),
    /** The `sequence` of the last message that each member has read, by user id. */
    read_sequences: z.record(idSchema, z.int()).default({}),
  }),
});

export const teamMessages = defineCollection({
  scope: 'chat',
  isWindowed: true,
  fields: z.object({
    owner_id: idSchema,
    chat_id: idSchema,
    author_id: idSchema,
    /** The position in the chat, in order of arrival at the server. */
    sequence: z.int().default(0),
    body: z.string(),
    media: z.array(mediaSchema).default([]),
    /** A card that the author shared. */
    card_id: allowNull(idSchema),
    /** Set on the record of a change that the author made to the group. */
    event: allowNull(chatEventSchema),
  }),
  indexes: [
    ['chat_id', 'sequence'],
    ['chat_id', 'created_at'],
  ],
});
