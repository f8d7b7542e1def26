import type { DevAddresses } from '@/dev/addresses';
import { parseSettings, type Settings } from '@/functions/src/settings';

/** Points every production adapter at its stand-in. The stand-ins check these credentials. */
export function createDevSettings({ host, ports, standInsUrl, serverUrl }: DevAddresses): Settings {
  return parseSettings({
    publicUrl: serverUrl,
    signInCodeSecret: 'development-only-sign-in-code-secret',
    smtp: { url: `smtp://${host}:${ports.smtp}`, from: 'Porchline <sign-in@porchline.example>' },
    carrier: {
      baseUrl: `${standInsUrl}/carrier`,
      accountSid: 'ACdevelopment',
      authToken: 'development-token',
    },
    storage: {
      bucketUrl: `${standInsUrl}/storage`,
      region: 'us-east-1',
      accessKeyId: 'development',
      secretAccessKey: 'development-secret',
    },
    voice: {
      webSocketUrl: `ws://${host}:${ports.standIns}/voice/sip`,
      sipDomain: 'sip.porchline.example',
      sipUsername: 'porchline',
      sipPassword: 'development-password',
    },
    geocoding: { baseUrl: `${standInsUrl}/maps` },
    routing: { url: `${standInsUrl}/maps/route/v1/driving` },
    assistant: { baseUrl: `${standInsUrl}/assistant/v1`, model: 'scripted' },
  });
}
