import type { PushDevices } from '@/services/push/pushDevices';

export function createPreviewPushDevices(): PushDevices {
  return {};
}
