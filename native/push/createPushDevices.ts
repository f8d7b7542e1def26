import type { PushDevices } from '@/services/push/pushDevices';

export function createPushDevices(): PushDevices {
  return {};
}
