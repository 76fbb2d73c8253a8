import { z } from 'zod';
import { BANDS } from '#core/taste/bands.js';
import { cents, count, flag, instant, named, text } from './common.js';

const match = { score: z.number().nullable(), band: z.enum(BANDS).nullable() };

export const stop = named('DayPlanStop', {
  kind: z.enum(['tasting', 'lunch', 'freeHour', 'booked', 'personal']),
  start: instant,
  end: instant,
  driveMinutes: count.describe('Of the drive that leads to it'),
  providerId: text.nullable(),
  offeringId: text.nullable(),
  slotId: text.nullable().describe('Only of a tasting or a lunch, which are still to be booked'),
  itemId: text.nullable().describe('Of what the itinerary already holds'),
  title: text.nullable(),
  place: text.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  amount: cents.describe('US cents that booking it costs the whole party'),
  isRequest: flag.describe('Whether a concierge must confirm it'),
  cancelDeadline: instant.nullable(),
  ...match,
  tasters: z.array(
    z.object({ id: text, name: text.nullable(), ...match, wineIds: z.array(text).describe('Best first') }),
  ),
});

export const dayPlan = named('DayPlan', {
  stops: stop.array().describe('What there is to book, in order'),
  timeline: stop.array().describe('The stops, with any free hour and what the itinerary already holds'),
  leaveAt: instant.nullable(),
  driveMinutes: count.describe('From the start to the last stop'),
  returnMinutes: count.describe('From the last stop back to the start'),
  amount: cents,
});
