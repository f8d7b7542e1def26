import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { getIosCallsModule } from '@/modules/porchline-calls';
import type { Unsubscribe } from '@/services/common/Emitter';

/** iOS only. Null until PushKit has issued a token, which `watchVoipToken` then reports. */
export function getVoipToken(): Promise<string | null> {
  return getIosCallsModule().getVoipToken();
}

/** iOS only. */
export function watchVoipToken(listener: (token: string) => void): Unsubscribe {
  const subscription = getIosCallsModule().addListener('onVoipToken', ({ token }) =>
    listener(token),
  );
  return () => subscription.remove();
}

/** iOS only. Applies to both the VoIP token and the alert token. */
export async function getApnsEnvironment(): Promise<'sandbox' | 'production'> {
  // App Store builds have no embedded provisioning profile, and report null.
  const entitlement = await getIosPushNotificationServiceEnvironmentAsync();
  return entitlement === 'development' ? 'sandbox' : 'production';
}
