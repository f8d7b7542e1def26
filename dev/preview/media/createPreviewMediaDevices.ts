import type { MediaDevices } from '@/services/media/mediaDevices';

export function createPreviewMediaDevices(): MediaDevices {
  return {};
}
