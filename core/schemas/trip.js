import { z } from 'zod';
import { parseTime } from '../catalog/typed.js';
import { MIN_KG, MAX_KG } from '../trip/balloon.js';
import { passengerOfRow, poundsToKg } from '../trip/weights.js';
import { clockTime, isoDate, requiredText, text } from './common.js';

export const MAX_TITLE = 120;
export const MAX_PLACE = 200;
export const MAX_NOTES = 1000;
export const MAX_NAME = 100;

const WEIGHT_RULE = `must be a whole number from ${MIN_KG} to ${MAX_KG}`;

const plan = z.object({
  date: isoDate,
  start: clockTime,
  title: requiredText(MAX_TITLE),
  place: text(MAX_PLACE)
    .transform((place) => place || null)
    .nullable(),
  notes: text(MAX_NOTES),
});

export const newPlan = plan.extend({
  place: plan.shape.place.default(null),
  notes: plan.shape.notes.default(''),
});
export const itemChange = plan
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'has nothing to change');

export const notesForm = plan.pick({ notes: true });
export const planForm = plan.extend({
  start: z
    .object({ time: z.string(), half: z.enum(['am', 'pm']) })
    .transform(({ time, half }) => parseTime(time, half))
    .pipe(clockTime),
});

const passenger = z
  .object({
    name: requiredText(MAX_NAME),
    weightKg: z.int(WEIGHT_RULE).min(MIN_KG, WEIGHT_RULE).max(MAX_KG, WEIGHT_RULE),
    weightLb: z.number().optional().describe('The pounds that were typed, kept only to be shown again'),
  })
  .refine(({ weightKg, weightLb }) => weightLb === undefined || poundsToKg(weightLb) === weightKg, {
    path: ['weightLb'],
    message: 'must round to weightKg',
  });

export const checkIn = z.object({
  passengers: z.array(passenger).min(1),
  safetyAcknowledged: z.literal(true, 'the safety sheet must be read and confirmed'),
});

/** The same rules over a form whose weights are text, in its `unit`. */
export const checkInForm = z.preprocess(
  ({ unit, passengers, safetyAcknowledged }) => ({
    passengers: passengers.map((row) => passengerOfRow(row, unit)),
    safetyAcknowledged,
  }),
  checkIn,
);
