import type { NativeViews } from '@/services/schedule/nativeViews';
import { DrawnPicker } from './DrawnPicker';
import { DrawnRouteMap } from './DrawnRouteMap';

export function createPreviewViews(): NativeViews {
  return { RouteMap: DrawnRouteMap, dateTimePicker: { kind: 'inline', InlinePicker: DrawnPicker } };
}
