import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';
import { mediaSchema } from './media';

export const boards = defineCollection({
  scope: 'organisation',
  fields: z.object({
    name: z.string(),
    kind: z.enum(['sales', 'onboarding']),
    position: z.int(),
  }),
});

export const stages = defineCollection({
  scope: 'organisation',
  fields: z.object({
    board_id: idSchema,
    name: z.string(),
    position: z.int(),
    /** A card in a `won` or `lost` stage is closed. */
    kind: z.enum(['open', 'won', 'lost']).default('open'),
  }),
});

export const cards = defineCollection({
  scope: 'organisation',
  fields: z.object({
    owner_id: idSchema,
    board_id: idSchema,
    stage_id: idSchema,
    customer_id: allowNull(idSchema),
    title: z.string(),
    description: z.string().default(''),
    value_cents: allowNull(z.int()),
    source: allowNull(z.string()),
    stage_entered_at: instantSchema,
  }),
  indexes: [
    ['stage_id', 'stage_entered_at'],
    ['stage_id', 'owner_id', 'value_cents'],
    ['customer_id'],
  ],
  searchOrderField: 'created_at',
  getSearchValues: (card) => [card.title, card.description],
});

export const notes = defineCollection({
  scope: 'organisation',
  fields: z.object({
    owner_id: idSchema,
    card_id: idSchema,
    author_id: idSchema,
    body: z.string(),
    media: z.array(mediaSchema).default([]),
    mentions: z.array(idSchema).default([]),
    parent_id: allowNull(idSchema),
  }),
  indexes: [['card_id', 'created_at']],
  searchOrderField: 'created_at',
  getSearchValues: (note) => [note.body],
});

export const historyEvents = defineCollection({
  scope: 'organisation',
  isWindowed: true,
  fields: z.object({
    card_id: allowNull(idSchema),
    visit_id: allowNull(idSchema),
    /** Null for an event that no member caused. */
    actor_id: allowNull(idSchema),
    kind: z.string(),
    payload: z.record(z.string(), z.union([z.string(), z.number(), z.null()])).default({}),
    at: instantSchema,
  }),
  indexes: [
    ['card_id', 'at'],
    ['visit_id', 'at'],
  ],
});
