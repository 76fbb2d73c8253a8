// The rules for catalog records, shared by the console's forms, its routes and the importers.
import { z } from 'zod';
import {
  AMENITIES,
  ATTRIBUTES,
  PRICE_UNITS,
  PROVIDER_TYPES,
  TASTING_TYPES,
  WINE_STYLES,
} from '../catalog/vocabulary.js';
import { clockTime, id, isoDate, queryNumber } from './common.js';

export const MAX_PHOTOS = 8;
export const MAX_PHOTO_MB = 15;

// Napa County with a wide margin: a position outside it is a mistake, not a neighbor.
export const REGION = { south: 38, north: 39, west: -123, east: -121.9 };

// The card processor cannot charge less.
const MIN_PRICE = 50;
const MAX_PRICE = 5_000_000;

const text = (max) => z.string().trim().max(max, `must be at most ${max} characters`);
const requiredText = (max) => text(max).min(1, 'is required');
const oneOf = (values) => z.enum(values, `must be one of: ${values.join(', ')}`);
const setOf = (item, max) =>
  z
    .array(item)
    .max(max, `must have at most ${max} entries`)
    .overwrite((items) => [...new Set(items)]);

function whole(min, max) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.int(rule).min(min, rule).max(max, rule);
}

function degrees(min, max) {
  const rule = `is far from Napa Valley: it must be from ${min} to ${max}`;
  return z.number('must be a number').min(min, rule).max(max, rule);
}

export const valleyLatitude = degrees(REGION.south, REGION.north);
export const valleyLongitude = degrees(REGION.west, REGION.east);

const closedDates = setOf(isoDate, 400)
  .overwrite((dates) => [...dates].sort())
  .default([]);

export const providerFields = z.object({
  type: oneOf(PROVIDER_TYPES).default('winery'),
  name: requiredText(120),
  description: text(4000).default(''),
  addressLine: text(200).default(''),
  town: requiredText(60).nullable().default(null),
  lat: valleyLatitude.nullable().default(null),
  lng: valleyLongitude.nullable().default(null),
  phone: requiredText(40).nullable().default(null),
  email: text(254).check(z.email('must be an email address')).nullable().default(null),
  website: text(300)
    .check(z.url({ protocol: /^https?$/, hostname: z.regexes.domain, error: 'must be a web address' }))
    .nullable()
    .default(null),
  closedDates,
  photos: setOf(z.string().regex(/^\/api\/photos\/\w+$/, 'must be an uploaded photo'), MAX_PHOTOS).default(
    [],
  ),
  amenities: setOf(oneOf(AMENITIES), 50).default([]),
  priceTier: whole(1, 4).nullable().default(null),
  tastingTypes: setOf(oneOf(TASTING_TYPES), 50).default([]),
  isPartner: z.boolean().default(false),
});

/** A record as a schema starts it: each field's default, or null. */
export const defaultsOf = ({ shape }) =>
  Object.fromEntries(
    Object.entries(shape).map(([name, rule]) => [name, rule.safeParse(undefined).data ?? null]),
  );

/** What a field holds, such as 'string' or 'array', whether or not it may be left out. */
export const typeOf = ({ def }) => (def.innerType ? typeOf(def.innerType) : def.type);

export const providerEdit = providerFields.refine(({ lat, lng }) => (lat === null) === (lng === null), {
  path: ['lat'],
  error: 'needs both a latitude and a longitude',
});

export const wineEdit = z.object({
  wineryId: id.nullable().default(null),
  producer: requiredText(120),
  name: requiredText(120),
  vintage: whole(1800, 2100).nullable().default(null),
  varietal: requiredText(120),
  style: oneOf(WINE_STYLES),
  ...Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, whole(1, 5).nullable().default(null)])),
  tastingNotes: text(2000).default(''),
});

export const slotTemplate = z.object({
  days: setOf(whole(1, 7), 50).min(1, 'needs at least one day'),
  times: setOf(clockTime, 96).min(1, 'needs at least one time'),
  capacity: whole(1, 1000),
});

// The capacity of a start that two templates both give would be unclear.
function startsDiffer(templates) {
  const starts = templates.flatMap(({ days, times }) =>
    days.flatMap((day) => times.map((time) => day + time)),
  );
  return new Set(starts).size === starts.length;
}

const balloonDetails = z.object({
  launchSite: requiredText(200),
  meetMinutesBefore: whole(0, 240),
  weightGuidance: requiredText(2000),
  clothingGuidance: requiredText(2000),
  safetySheet: requiredText(20_000),
});

export const offeringEdit = z.object({
  providerId: id,
  title: requiredText(120),
  description: text(4000).default(''),
  price: z
    .int('must be an amount in dollars and cents')
    .max(MAX_PRICE, 'must be at most $50,000')
    .refine((cents) => cents === 0 || cents >= MIN_PRICE, 'must be 0, or at least 50 cents'),
  priceUnit: oneOf(PRICE_UNITS).default('person'),
  tastingType: oneOf(TASTING_TYPES).nullable().default(null),
  maxParty: whole(1, 100).default(6),
  durationMin: whole(5, 1440).default(60),
  checkOut: clockTime.nullable().default(null),
  private: z.boolean().default(false),
  exclusive: z.boolean().default(false),
  instantBook: z.boolean().default(true),
  cancelHours: whole(0, 2160).default(24),
  wineIds: setOf(id, 50).default([]),
  slotTemplates: z
    .array(slotTemplate)
    .max(20, 'must have at most 20 entries')
    .refine(startsDiffer, 'must not give the same day and time twice')
    .default([]),
  closedDates,
  balloon: balloonDetails.nullable().default(null),
});

export const usualPriceUnit = (provider) => (provider.type === 'lodging' ? 'night' : 'person');

/** What an offering may not be, given its provider: { field, problem }, or undefined if all is well. */
export function offeringFault(offering, provider) {
  const fault = (field, problem) => ({ field, problem });
  if (offering.exclusive && !provider.isPartner)
    return fault('exclusive', `is only for partners, and ${provider.name} is not one`);
  if (offering.priceUnit === 'night' && provider.type !== 'lodging')
    return fault('priceUnit', 'can be per night only for lodging');
  if (provider.type === 'balloon' && !offering.balloon)
    return fault('balloon', 'needs flight details and a safety sheet');
  if (provider.type !== 'balloon' && offering.balloon) return fault('balloon', 'is only for balloon flights');
  return undefined;
}

export const RECORD_STATES = ['live', 'awaitingPin', 'hidden', 'archived'];

export const revision = z.int().min(1);
export const pageQuery = z.object({ page: queryNumber(z.int().min(1).max(100_000)).default(1) });
export const recordSearch = pageQuery.extend({
  q: text(200).default(''),
  state: z.enum(RECORD_STATES).optional(),
  type: z.enum(PROVIDER_TYPES).optional(),
});
