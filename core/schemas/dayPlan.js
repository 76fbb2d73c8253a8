// The wishes that a day is planned from.
import { z } from 'zod';
import { parseSlotId } from '../booking/schedule.js';
import { AMENITIES, ATTRIBUTES } from '../catalog/vocabulary.js';
import { MAX_COMPANIONS } from '../taste/group.js';
import { isWithin, VALLEY_CENTER } from '../valley/distance.js';
import { clockTime, id, isoDate, latitude, longitude, text } from './common.js';
import { MAX_GUESTS } from './explore.js';
import { level, tasteProfile } from './taste.js';

export const MAX_TASTINGS = 4;
export const MAX_START_KM = 200;
const MAX_LISTED_WINERIES = 1000;

const ids = (max) => z.array(id).max(max).default([]);
const slotId = z.string().max(250).refine(parseSlotId, "must be a slot's id");

const palate = tasteProfile.extend({
  ...Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, level.nullable().default(null)])),
  styles: tasteProfile.shape.styles.default([]),
  id: id.optional().describe("Given back beside this person's pours"),
  name: text(100).optional(),
});

export const dayWishes = z
  .object({
    date: isoDate,
    partySize: z.int().min(1).max(MAX_GUESTS),
    start: z
      .object({ lat: latitude, lng: longitude })
      .refine(
        (start) => isWithin(MAX_START_KM, VALLEY_CENTER, start),
        `must be within ${MAX_START_KM} km of the valley`,
      ),
    stops: z.int().min(1).max(MAX_TASTINGS).default(3).describe('Tastings, counting those already booked'),
    from: clockTime.default('10:00').describe('No stop starts earlier'),
    until: clockTime.default('17:30').describe('No stop ends later'),
    maxPrice: z.int().min(0).nullable().default(null).describe('US cents a person, at any one stop'),
    amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).default([]),
    include: ids(MAX_TASTINGS).describe('Wineries that the day must visit'),
    exclude: ids(MAX_LISTED_WINERIES).describe('Wineries or restaurants that it must not'),
    prefer: ids(MAX_LISTED_WINERIES).describe("Wineries to favor, as the caller's saved ones are"),
    lunch: z
      .union([z.boolean(), z.enum(['table', 'freeHour'])])
      .default(false)
      .describe('With true, a table if one is on the way, or else a free hour'),
    palates: z
      .array(palate)
      .max(MAX_COMPANIONS + 1)
      .default([])
      .describe("By default the caller's"),
    withMe: z.boolean().default(false).describe("Adds the caller's palate and ratings to `palates`"),
    locked: z
      .array(slotId)
      .max(MAX_TASTINGS + 1)
      .default([])
      .describe('Slots that the day must keep'),
    replace: slotId
      .optional()
      .describe('A slot to find `alternatives` for, among the `locked` rest of its day'),
  })
  .refine(({ from, until }) => from < until, { path: ['until'], error: 'must be later than from' });
