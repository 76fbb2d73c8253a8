import { z } from 'zod';
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { level, newCompanion, tasteProfile } from '#core/schemas/taste.js';
import { BANDS } from '#core/taste/bands.js';
import { wine } from './catalog.js';
import { count, flag, instant, named, text } from './common.js';

export const profile = named('TasteProfile', { userId: text, ...tasteProfile.shape, updatedAt: instant });

export const companion = named('Companion', { id: text, ...newCompanion.shape, coming: flag });

export const suggestion = named('Suggestion', {
  attribute: z.enum(ATTRIBUTES),
  from: level.nullable(),
  to: level,
  wineIds: z.array(text),
});

const match = z.object({
  score: z.number().nullable().describe('From 0 to 6.5; not a percentage'),
  band: z.enum(BANDS).nullable(),
  reason: z
    .object({ key: text, values: z.looseObject({}) })
    .nullable()
    .describe("A key in the app's strings, and the values to fill it with"),
});

export const scoredWine = wine.extend({
  ...match.partial().shape,
  averageStars: z.number().nullable().describe('Null under three raters'),
  ratingCount: count,
});

const { id, wineryId, producer, name, vintage, varietal, style } = wine.shape;
export const recommendedWine = named('RecommendedWine', {
  ...{ id, wineryId, producer, name, vintage, varietal, style },
  ...match.shape,
  becauseOf: text.optional().describe('In `alsoLoved`, the id of my own wine that led to it'),
});
export const recommendedWinery = named('RecommendedWinery', { id, name, ...match.shape });
