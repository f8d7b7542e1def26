import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';

/** Returns the APNs alert token, or the FCM token. */
export async function getDeviceToken(): Promise<string> {
  return (await getDevicePushTokenAsync()).data;
}

export function watchDeviceToken(listener: () => void): void {
  let lastToken: string | null = null;
  // expo-notifications also emits an unchanged token whenever it is requested, as `listener` does.
  addPushTokenListener(({ data: token }) => {
    if (token === lastToken) return;
    lastToken = token;
    listener();
  });
}
