import Mapbox, {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { useEffect, useMemo, type ReactElement } from 'react';
import { MAP_PADDING, getMapBounds } from '@/services/schedule/mapBounds';
import type { MapLine, RouteMapProps } from '@/services/schedule/nativeViews';

let isTelemetryDisabled = false;

export async function configureMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
}

/**
 * On Android this creates a hidden map on the main thread and never frees it. At start-up, that
 * would delay the ringing of a call.
 */
function disableTelemetryOnce(): void {
  if (!isTelemetryDisabled) Mapbox.setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

/**
 * Shows no user location, so it needs no permission. Mapbox's terms require the logo and the
 * attribution. One-finger panning is off, because that gesture scrolls the list around the map.
 */
export function MapboxRouteMap({ markers, lines, isDark }: RouteMapProps): ReactElement {
  useEffect(disableTelemetryOnce, []);
  const {
    ne: [east, north],
    sw: [west, south],
  } = getMapBounds({ markers, lines });
  // A new `bounds` object moves the camera, which would undo the user's zoom on every render.
  const bounds = useMemo(
    () => ({ ne: [east, north], sw: [west, south] }),
    [east, north, west, south],
  );
  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      logoEnabled
      attributionEnabled
      scaleBarEnabled={false}
      scrollEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Android clips only a TextureView to the card's rounded corners.
      surfaceView={false}
    >
      <Camera
        defaultSettings={{ bounds, padding: MAP_PADDING }}
        bounds={bounds}
        padding={MAP_PADDING}
        animationMode="none"
      />
      <ShapeSource id="route" shape={createFeatureCollection(lines)}>
        <LineLayer
          id="route-line"
          style={{ lineColor: ['get', 'color'], lineWidth: 4, lineCap: 'round', lineJoin: 'round' }}
        />
      </ShapeSource>
      {markers.map(({ id, position, content }) => (
        <MarkerView key={id} coordinate={position} allowOverlap>
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}

function createFeatureCollection(lines: MapLine[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ path, color }) => ({
      type: 'Feature',
      properties: { color },
      geometry: { type: 'LineString', coordinates: path },
    })),
  };
}
