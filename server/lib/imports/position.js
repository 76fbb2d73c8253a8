// The latitude and longitude columns, which are judged as a pair.
import { z } from 'zod';
import { valleyLatitude, valleyLongitude } from '#core/schemas/catalog.js';
import { degrees } from './cells.js';
import { refuse } from './refusal.js';

export const positionColumns = (more) => ({
  lat: { aliases: ['latitude', 'y'], read: degrees, rule: z.number(), ...more },
  lng: { aliases: ['longitude', 'lon', 'long', 'x'], read: degrees, rule: z.number(), ...more },
});

const isInRegion = (lat, lng) =>
  valleyLatitude.safeParse(lat).success && valleyLongitude.safeParse(lng).success;

/** Refuses half a position, or one far from the valley, naming the likely slip. */
export function checkPosition({ lat, lng }) {
  if (lat == null || lng == null)
    refuse('is missing; give both lat and lng, or neither', lat == null ? 'lat' : 'lng');
  if (isInRegion(lat, lng)) return;
  if (isInRegion(lng, lat)) refuse(`${lat}, ${lng} has latitude and longitude swapped`, 'lat');
  if (isInRegion(lat, -lng)) refuse(`${lng} has lost its minus sign`, 'lng');
  refuse(`${lat}, ${lng} is far from Napa Valley`, valleyLatitude.safeParse(lat).success ? 'lng' : 'lat');
}
