import type { MediaDevices } from '@/services/media/mediaDevices';

export function createMediaDevices(): MediaDevices {
  return {};
}
