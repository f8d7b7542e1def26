import type { DevAddresses } from '@/dev/addresses';
import type { PushResult, PushSender } from '@/functions/src/push/pushMessage';

/** Sends every push to the push stand-in, because APNs and FCM accept no emulated project. */
export function createDevPushSender({ standInsUrl }: DevAddresses): PushSender {
  return {
    async send(push) {
      const response = await fetch(`${standInsUrl}/push/messages`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(push),
      });
      if (!response.ok) throw new Error(`The push stand-in responded with ${response.status}`);
      return (await response.json()) as PushResult;
    },
  };
}
