import { z } from 'zod';
import { apnsEnvironmentSchema, platformSchema } from '@/domain/collections/notifications';
import { allowNull, idSchema } from '@/domain/fields';
import { defineRequest } from './defineRequest';

/** An APNs token becomes part of a request path, so it may contain no URL syntax. */
const tokenSchema = z.string().regex(/^[\w:-]{1,1024}$/);

const pushTokensSchema = z.object({
  platform: platformSchema,
  token: tokenSchema,
  voip_token: allowNull(tokenSchema),
  apns_environment: allowNull(apnsEnvironmentSchema),
});

export type PushTokens = z.input<typeof pushTokensSchema>;

/** `registration_key` is a secret that the phone generates for each sign-in. */
export const registerDevice = defineRequest({
  name: 'registerDevice',
  access: 'member',
  input: pushTokensSchema.extend({ registration_key: z.uuid() }),
  output: z.object({ device_id: idSchema }),
});

/** Public, so that a phone that signed out while offline can send it once it has a connection. */
export const unregisterDevice = defineRequest({
  name: 'unregisterDevice',
  access: 'public',
  input: z.object({ registration_key: z.uuid() }),
  output: z.null(),
});
