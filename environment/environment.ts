import { z } from 'zod';

const requiredValue = z.string('is missing').trim().min(1, 'is missing');

const variablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredValue,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValue,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredValue,
  EXPO_PUBLIC_SERVER_URL: requiredValue.pipe(z.url('is not a URL')),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: requiredValue.pipe(z.url('is not a URL')),
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: z.string().trim().optional(),
});

export interface Environment {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** The address of the `http` Function, without a trailing slash. */
  serverUrl: string;
  privacyPolicyUrl: string;
  /** Null turns the Route view's map off. */
  mapboxAccessToken: string | null;
}

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) {
    const issueMessages = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration (see .env.example): ${issueMessages.join('; ')}`);
  }
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    serverUrl: data.EXPO_PUBLIC_SERVER_URL.replace(/\/$/, ''),
    privacyPolicyUrl: data.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    mapboxAccessToken: data.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || null,
  };
}

export function readEnvironment(): Environment {
  // Expo inlines a variable only where its full name is written out.
  return parseEnvironment({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  });
}
