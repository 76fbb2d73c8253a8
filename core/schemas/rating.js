import { z } from 'zod';
import { id, instant, text } from './common.js';

export const MAX_NOTE_LENGTH = 500;

const note = text(MAX_NOTE_LENGTH);

export const ratingEdit = z.object({
  wineId: id,
  stars: z.int().min(1).max(5),
  note: note.optional(),
  editedAt: instant.optional(),
});

export const noteEdit = z.object({ note, editedAt: instant.optional() });

export const ratingRemoval = z.object({ editedAt: instant.optional() });
