import { z } from 'zod';
import { id, instant, text } from './common.js';

export const MOST_NOTE_LENGTH = 500;

export const ratingEdit = z.object({
  wineId: id,
  stars: z.int().min(1).max(5),
  note: text(MOST_NOTE_LENGTH).default(''),
  editedAt: instant.optional(),
});

export const ratingRemoval = z.object({ editedAt: instant.optional() });
