import { z } from 'zod';
import { allowNull, idSchema, instantSchema } from '@/domain/fields';
import { defineCollection } from './defineCollection';

/** The id equals `org_id`. */
export const organisations = defineCollection({
  scope: 'organisation',
  fields: z.object({
    name: z.string(),
    timezone: z.string(),
    /** ISO 3166 code; the region in which typed phone numbers are read. */
    country: z.string(),
    currency: z.string(),
    paid_features: z.array(z.string()).default([]),
    saved_replies: z
      .array(z.object({ id: idSchema, title: z.string(), body: z.string() }))
      .default([]),
    reminder_texts_enabled: z.boolean().default(false),
    review_requests_enabled: z.boolean().default(true),
    /** True while admins see the set-up checklist on Home. */
    is_setup_pending: z.boolean().default(false),
  }),
});

export const roleSchema = z.enum(['member', 'admin']);

export const users = defineCollection({
  scope: 'organisation',
  fields: z.object({
    name: z.string(),
    email: z.string(),
    role: roleSchema,
    is_active: z.boolean().default(true),
    /** Sign-ins from before this instant are revoked. */
    sessions_valid_after: instantSchema.default(0),
    push_token: allowNull(z.string()),
    /** The document outlives the account, without name or e-mail, as records refer to its id. */
    is_account_deleted: z.boolean().default(false),
  }),
});

export const appearanceSchema = z.enum(['system', 'light', 'dark']);

/** The id equals `user_id`. A user without a document has the default values. */
export const preferences = defineCollection({
  scope: 'user',
  fields: z.object({
    user_id: idSchema,
    do_not_disturb: z.boolean().default(false),
    appearance: appearanceSchema.default('system'),
  }),
});
