import type { Position } from '@/domain/visits/locations';

const METRES_PER_DEGREE_LATITUDE = 111_000;
const METRES_PER_DEGREE_LONGITUDE = 96_000;
const SPEED_METRES_PER_SECOND = 9.2;
const MAX_DISTANCE_METRES = 300_000;

interface Route {
  distance: number;
  duration: number;
  geometry: { type: 'LineString'; coordinates: Position[] };
}

/** Returns a route along an imaginary street grid, or null if the ends are too far apart. */
export function createRoute([fromLng, fromLat]: Position, [toLng, toLat]: Position): Route | null {
  const lngSpan = toLng - fromLng;
  const latSpan = toLat - fromLat;
  const distance =
    Math.abs(lngSpan) * METRES_PER_DEGREE_LONGITUDE +
    Math.abs(latSpan) * METRES_PER_DEGREE_LATITUDE;
  if (distance > MAX_DISTANCE_METRES) return null;
  const interpolatePosition = (lngFraction: number, latFraction: number): Position => [
    fromLng + lngSpan * lngFraction,
    fromLat + latSpan * latFraction,
  ];
  return {
    distance,
    duration: distance / SPEED_METRES_PER_SECOND,
    geometry: {
      type: 'LineString',
      coordinates: [
        interpolatePosition(0, 0),
        interpolatePosition(0.35, -0.15),
        interpolatePosition(0.44, 0.7),
        interpolatePosition(0.74, 0.56),
        interpolatePosition(0.8, 1.1),
        interpolatePosition(1, 1),
      ],
    },
  };
}
