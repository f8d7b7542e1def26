import type { Environment } from '@/environment/environment';
import type { NativeViews } from '@/services/schedule/nativeViews';

export function createNativeViews(environment: Environment): NativeViews {
  return { hasMap: environment.mapboxAccessToken !== null };
}
