import { z } from 'zod';
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { level, newCompanion, tasteProfile } from '#core/schemas/taste.js';
import { BANDS } from '#core/taste/bands.js';
import { offering, provider, wine } from './catalog.js';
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

const scored = match.partial().shape;

export const scoredWinery = provider.extend(scored);
export const scoredOffering = offering.extend({
  ...scored,
  pours: z.array(text).optional().describe('Ids of the best wines for me that it pours, best first'),
});

export const scoredWine = wine.extend({
  ...scored,
  warning: z
    .enum(['disliked', 'avoided', 'caution'])
    .nullish()
    .describe('Why my own ratings or avoided grapes rule the wine out. Its band is then `stretch`'),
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
