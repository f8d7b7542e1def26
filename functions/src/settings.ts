import { z } from 'zod';

const requiredText = z.string().min(1);
const baseUrl = z.url().transform((url) => url.replace(/\/$/, ''));

/** An optional group that is left out turns its feature off. docs/deployment.md explains each value. */
const settingsSchema = z.strictObject({
  /** The public address of the `http` Function. */
  publicUrl: baseUrl,
  signInCodeSecret: z.string().min(32),
  smtp: z.strictObject({ url: z.url(), from: requiredText }),
  carrier: z.strictObject({
    baseUrl,
    accountSid: requiredText,
    authToken: requiredText,
    /** Defaults to `authToken`. */
    signingKey: requiredText.optional(),
  }),
  storage: z.strictObject({
    /** The bucket's address, in path style or virtual-hosted style. */
    bucketUrl: baseUrl,
    region: requiredText,
    accessKeyId: requiredText,
    secretAccessKey: requiredText,
  }),
  voice: z
    .strictObject({
      webSocketUrl: z.url(),
      sipDomain: requiredText,
      sipUsername: requiredText,
      sipPassword: requiredText,
      /** ISO 3166 codes that members may call, beside their organisation's country. */
      allowedCountries: z.array(z.string().length(2)).default([]),
      allowPremiumRate: z.boolean().default(false),
    })
    .optional(),
  apns: z
    .strictObject({
      key: requiredText,
      keyId: requiredText,
      teamId: requiredText,
      bundleId: requiredText,
    })
    .optional(),
  geocoding: z.strictObject({ baseUrl, apiKey: requiredText.optional() }).optional(),
  routing: z.strictObject({ url: z.url() }).optional(),
  assistant: z
    .strictObject({ baseUrl, model: requiredText, apiKey: requiredText.optional() })
    .optional(),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names every missing or invalid setting. */
export function parseSettings(value: unknown): Settings {
  const result = settingsSchema.safeParse(value);
  if (!result.success)
    throw new Error(`Invalid PORCHLINE_SETTINGS:\n${z.prettifyError(result.error)}`);
  return result.data;
}
