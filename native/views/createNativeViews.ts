import { Platform } from 'react-native';
import type { Environment } from '@/environment/environment';
import { logError } from '@/services/common/logError';
import type { NativeViews } from '@/services/schedule/nativeViews';
import { MapboxRouteMap, configureMapbox } from './MapboxRouteMap';
import { IosPicker, openAndroidPicker } from './dateTimePickers';

export function createNativeViews({
  mapboxAccessToken,
}: Pick<Environment, 'mapboxAccessToken'>): NativeViews {
  if (mapboxAccessToken) configureMapbox(mapboxAccessToken).catch(logError);
  return {
    RouteMap: mapboxAccessToken ? MapboxRouteMap : null,
    dateTimePicker:
      Platform.OS === 'android'
        ? { kind: 'dialog', openDialog: openAndroidPicker }
        : { kind: 'inline', InlinePicker: IosPicker },
  };
}
