import { PlaceKind } from '@kerbline/domain';
import { z } from 'zod';
import { createPageResponseSchema } from '../http/commonSchemas.js';
import { findTimeZone } from './timeZones.js';

export const placeResponseSchema = z.object({
  name: z.string(),
  address: z.string(),
  area: z.string(),
  kind: z.enum(PlaceKind),
  lat: z.number(),
  lng: z.number(),
  tz: z.string(),
});

export const placeListResponseSchema = createPageResponseSchema(placeResponseSchema);

/** Returns the address that a job stores for `place`: "Name, rest of address". */
export function formatAddress(place) {
  return place.address ?? `${place.name}, ${place.locality}`;
}

export function serializePlace(place) {
  const { name, area, kind, lat, lng } = place;
  return { name, address: formatAddress(place), area, kind, lat, lng, tz: findTimeZone(place) };
}
