import { z } from 'zod';
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { requiredText } from './common.js';

export const MAX_NAME_LENGTH = 24;
export const MAX_AVOIDED_VARIETALS = 100;
const MAX_VARIETAL_LENGTH = 200;

export const level = z.int('must be a whole number from 1 to 5').min(1).max(5);

const levels = Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, level.nullable()]));
const styles = z.array(z.enum(WINE_STYLES)).max(WINE_STYLES.length);
const byStyle = z.partialRecord(z.enum(WINE_STYLES), z.strictObject(levels).partial().nullable());
const avoidedVarietals = z.array(requiredText(MAX_VARIETAL_LENGTH)).max(MAX_AVOIDED_VARIETALS);

/** A whole profile. One without `byStyle` has no sliders per style, so the five levels alone score every wine. */
export const tasteProfile = z.object({
  ...levels,
  styles,
  byStyle: byStyle.default({}),
  avoidedVarietals: avoidedVarietals.optional(),
});

export const tasteProfileEdit = z.strictObject({ ...levels, styles, byStyle, avoidedVarietals }).partial();

export const dismissal = z.object({ attributes: z.array(z.enum(ATTRIBUTES)).min(1).max(ATTRIBUTES.length) });

export const quizAnswers = z.object({ ...levels, styles });

export const newCompanion = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  profile: quizAnswers,
  coming: z.boolean().default(true),
});

export const companionEdit = z
  .strictObject({ name: newCompanion.shape.name, profile: quizAnswers.partial(), coming: z.boolean() })
  .partial();

export const companionName = (takenNames) =>
  requiredText(MAX_NAME_LENGTH).refine(
    (name) => !takenNames.some((taken) => taken.toLowerCase() === name.toLowerCase()),
    'is taken',
  );
