import { z } from 'zod';
import { findVarietal } from '../taste/varietals.js';
import { PRIVATE_WINE_ID } from '../wine/privateWine.js';
import { wineEdit } from './catalog.js';
import { id, instant, isoDate, requiredText, text } from './common.js';

export const MAX_NOTE_LENGTH = 500;

const note = text(MAX_NOTE_LENGTH);

/** Where and on which day a wine was tasted. The name is kept, since a winery may leave the catalog. */
export const visit = z.object({ wineryId: id, wineryName: requiredText(120), date: isoDate });

export const ratingEdit = z.object({
  wineId: id,
  stars: z.int().min(1).max(5),
  note: note.optional(),
  visit: visit.nullable().optional(),
  createdAt: instant.optional().describe('The first date of a new rating. An existing one keeps its own'),
  editedAt: instant.optional(),
});

export const noteEdit = z.object({ note, editedAt: instant.optional() });

export const ratingRemoval = z.object({ editedAt: instant.optional() });

const { producer, name, vintage, varietal, style } = wineEdit.shape;

export const wineLabel = z.object({
  producer,
  name,
  vintage: vintage.unwrap(),
  varietal: varietal.nullable(),
  style: style.nullable(),
});

export const MAX_LABEL_LENGTH = name.maxLength;

const NO_VINTAGE = /^(n\.?v\.?)?$/i;

/** A label as it is typed. A style that was not chosen is the grape's usual one. */
export const wineLabelForm = wineLabel
  .extend({
    vintage: z
      .string()
      .transform((typed) => (NO_VINTAGE.test(typed.trim()) ? null : Number(typed)))
      .pipe(wineLabel.shape.vintage),
    varietal: z
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(wineLabel.shape.varietal),
  })
  .transform((label) => ({
    ...label,
    style: label.style ?? findVarietal(label.varietal ?? '')?.style ?? null,
  }));

export const privateWineEdit = wineLabel.partial().extend({ editedAt: instant.optional() });

export const privateWineParams = z.object({
  id: z.string().regex(PRIVATE_WINE_ID, 'must be "private-" and 24 hexadecimal digits'),
});
