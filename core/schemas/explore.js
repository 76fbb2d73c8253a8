// The explorer's filters as a query string holds them, for the API and for the app's own links.
import { z } from 'zod';
import { AMENITIES, PRICE_TIERS, TASTING_TYPES, WINE_STYLES } from '../catalog/vocabulary.js';
import { TIMES_OF_DAY } from '../explore/timesOfDay.js';
import { isoDate, latitude, longitude, queryFlag, queryList, queryNumber, requiredText } from './common.js';

export const MAX_GUESTS = 100;
export const MAX_SEARCH_LENGTH = 100;

export const FILTER_FIELDS = {
  q: z.string().max(MAX_SEARCH_LENGTH),
  sameDay: queryFlag,
  date: isoDate,
  partySize: queryNumber(z.int().min(1).max(MAX_GUESTS)),
  priceTier: queryList(queryNumber(z.int().min(1).max(PRICE_TIERS.length))),
  tastingType: queryList(z.enum(TASTING_TYPES)),
  varietal: queryList(requiredText(MAX_SEARCH_LENGTH)),
  style: queryList(z.preprocess((style) => (style === 'rose' ? 'rosé' : style), z.enum(WINE_STYLES))),
  maxPrice: queryNumber(z.int().min(0)).describe('The most that one person pays, in cents'),
  timeOfDay: queryList(z.enum(TIMES_OF_DAY)).describe('Starting before noon, before 4 PM, or later'),
  amenity: queryList(z.enum(AMENITIES)),
  maxKm: queryNumber(z.number().positive()),
  // A name may hold a comma, so these are separated by bars.
  appellation: z
    .string()
    .max(2000)
    .transform((names) => names.split('|').filter(Boolean)),
};

/** A query of these optional fields, and of a position that is given whole or not at all. */
export const queryNear = (fields) =>
  z
    .object({ ...fields, lat: queryNumber(latitude), lng: queryNumber(longitude) })
    .partial()
    .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
      path: ['lat'],
      error: 'is required with lng',
    })
    .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
      path: ['lng'],
      error: 'is required with lat',
    });

export const wineriesQuery = queryNear(FILTER_FIELDS);
