import { z } from 'zod';
import { ATTRIBUTES, PROVIDER_TYPES } from '#core/catalog/vocabulary.js';
import { offeringEdit, providerFields, RECORD_STATES, revision, wineEdit } from '#core/schemas/catalog.js';
import { count, flag, instant, named, text } from './common.js';

// A stored record has every field, so none needs its default.
const recordOf = ({ shape }) => ({
  id: text,
  ...Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      field instanceof z.ZodDefault ? field.unwrap() : field,
    ]),
  ),
  active: flag,
  revision,
});

export const providerRecord = named('ProviderRecord', {
  ...recordOf(providerFields),
  appellation: text.nullable(),
});
export const provider = providerRecord.omit({ email: true }).meta({ id: 'Provider' });

export const winerySummary = provider.pick({
  id: true,
  name: true,
  lat: true,
  lng: true,
  town: true,
  appellation: true,
  priceTier: true,
  tastingTypes: true,
  amenities: true,
});

export const wine = named('Wine', {
  ...recordOf(wineEdit),
  estimated: z.array(z.enum(ATTRIBUTES)).describe('The attributes that were filled from the varietal'),
});

export const offeringRecord = named('OfferingRecord', recordOf(offeringEdit));
export const offering = offeringRecord
  .extend({ currency: z.literal('USD'), providerType: z.enum(PROVIDER_TYPES) })
  .meta({ id: 'Offering' });

export const slot = named('Slot', {
  id: text,
  offeringId: text,
  start: instant,
  capacity: count,
  booked: count,
});
export const opening = named('Opening', {
  offeringId: text,
  start: instant,
  room: count.describe('The largest party that fits'),
});

const column = z.object({
  values: z.array(z.unknown()),
  at: z.array(count).optional().describe("Each row's place in `values`, when values repeat"),
});
export const packedTable = named('PackedTable', { count, columns: z.record(text, column) });

export const consoleRow = z
  .looseObject({ id: text, name: text, state: z.enum(RECORD_STATES) })
  .meta({ id: 'ConsoleRow' });
