import type { DevAddresses } from '@/dev/addresses';
import type { PushSender } from '@/functions/src/push/pushSender';

export function createDevPushSender(
  _addresses: DevAddresses,
  productionSender: PushSender,
): PushSender {
  return productionSender;
}
