import { z } from 'zod';
import { parseTime } from '../catalog/typed.js';
import { LEAST_KG, MOST_KG } from '../trip/balloon.js';
import { passengerOfRow, poundsToKg } from '../trip/weights.js';
import { clockTime, isoDate, requiredText, text } from './common.js';

export const MOST_TITLE = 120;
export const MOST_PLACE = 200;
export const MOST_NOTES = 1000;
export const MOST_NAME = 100;

const WEIGHT_RULE = `must be a whole number from ${LEAST_KG} to ${MOST_KG}`;

const plan = z.object({
  date: isoDate,
  start: clockTime,
  title: requiredText(MOST_TITLE),
  place: text(MOST_PLACE)
    .transform((place) => place || null)
    .nullable(),
  notes: text(MOST_NOTES),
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
    name: requiredText(MOST_NAME),
    weightKg: z.int(WEIGHT_RULE).min(LEAST_KG, WEIGHT_RULE).max(MOST_KG, WEIGHT_RULE),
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
