import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { visit, wineLabel } from '#core/schemas/rating.js';
import { level } from '#core/schemas/taste.js';
import { wine } from './catalog.js';
import { flag, instant, named, text } from './common.js';

export const ratedWine = named('RatedWine', {
  id: text,
  wineryId: text.nullable(),
  ...wineLabel.shape,
  ...Object.fromEntries([...ATTRIBUTES, 'estimated'].map((field) => [field, wine.shape[field]])),
  private: flag.describe('Added by the caller, and seen by nobody else'),
});

export const rating = named('Rating', {
  id: text,
  userId: text,
  wineId: text,
  wine: ratedWine,
  stars: level,
  note: text,
  visit: visit.nullable(),
  importId: text.nullable().describe('The import that made it, until it is edited'),
  createdAt: instant.describe('When it was first given'),
  editedAt: instant,
});
