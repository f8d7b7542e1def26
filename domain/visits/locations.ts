import { z } from 'zod';
import { ADDRESS_MAX_LENGTH, allowNull } from '@/domain/fields';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** An address as it was typed or picked. Its coordinates are null until it is geocoded. */
export const locationSchema = z.object({
  address: z.string().trim().min(1).max(ADDRESS_MAX_LENGTH),
  lat: allowNull(coordinatesSchema.shape.lat),
  lng: allowNull(coordinatesSchema.shape.lng),
});

export const addressMatchSchema = coordinatesSchema.extend({ address: z.string() });

/** Longitude, then latitude, as in GeoJSON. */
export const positionSchema = z.tuple([z.number(), z.number()]);

export const legSchema = z.object({ from: coordinatesSchema, to: coordinatesSchema });

export const driveSchema = z.object({ duration_min: z.int(), path: z.array(positionSchema) });

export type Coordinates = z.output<typeof coordinatesSchema>;
export type SiteLocation = z.output<typeof locationSchema>;
export type AddressMatch = z.output<typeof addressMatchSchema>;
export type Position = z.output<typeof positionSchema>;
export type Leg = z.output<typeof legSchema>;
export type Drive = z.output<typeof driveSchema>;

/** Drives by leg key. Null means that no road connects the leg; a missing key means unknown. */
export type DrivesByLeg = Record<string, Drive | null>;

type OptionalCoordinates = Pick<SiteLocation, 'lat' | 'lng'> | null | undefined;

export function getCoordinates(location: OptionalCoordinates): Coordinates | null {
  if (!location || location.lat === null || location.lng === null) return null;
  return { lat: location.lat, lng: location.lng };
}

/** Returns null unless both ends have coordinates. */
export function getLeg(origin: OptionalCoordinates, destination: OptionalCoordinates): Leg | null {
  const from = getCoordinates(origin);
  const to = getCoordinates(destination);
  return from && to && { from, to };
}

/** Returns `lng,lat;lng,lat`, which is also the leg's path segment in the OSRM route format. */
export function getLegKey({ from, to }: Leg): string {
  return [from, to].map(({ lng, lat }) => `${lng.toFixed(6)},${lat.toFixed(6)}`).join(';');
}

export function findDrive(
  drives: DrivesByLeg,
  origin: OptionalCoordinates,
  destination: OptionalCoordinates,
): Drive | null {
  const leg = getLeg(origin, destination);
  return (leg && drives[getLegKey(leg)]) ?? null;
}

/** Splits "2214 Larkmoor Ln, Austin, TX" at its first comma. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = '', ...localityParts] = address.split(',');
  return { street: street.trim(), locality: localityParts.join(',').trim() };
}
