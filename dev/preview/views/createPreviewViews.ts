import type { NativeViews } from '@/services/schedule/nativeViews';

export function createPreviewViews(): NativeViews {
  return { hasMap: true };
}
