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
    /** The member who caused the notification, and who never receives it. */
    actor_id: allowNull(idSchema),
    /** The note or team message that `body` quotes. */
    source_id: allowNull(idSchema),
    title: z.string(),
    body: z.string(),
    read: z.boolean().default(false),
    at: instantSchema,
  }),
  indexes: [['read', 'at'], ['at'], ['target_id']],
});

export const platformSchema = z.enum(['ios', 'android']);
export const apnsEnvironmentSchema = z.enum(['sandbox', 'production']);

export type ApnsEnvironment = z.output<typeof apnsEnvironmentSchema>;

/** One sign-in on one phone. A token is null after its push service has reported it unregistered. */
export const devices = defineCollection({
  scope: 'user',
  fields: z.object({
    user_id: idSchema,
    platform: platformSchema,
    /** The APNs alert token, or the FCM token. */
    token: allowNull(z.string()),
    /** The PushKit token; always null on Android. */
    voip_token: allowNull(z.string()),
    apns_environment: allowNull(apnsEnvironmentSchema),
    registered_at: instantSchema.default(0),
  }),
});
