import type { CallDevices } from '@/services/calls/callDevices';

export function createPreviewCallDevices(): CallDevices {
  return {} as CallDevices;
}
