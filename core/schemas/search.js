import { z } from 'zod';
import { queryNumber } from './common.js';

export const MOST_TYPED = 200;
export const MOST_LABEL = 2000;

const atMost = (most) => z.string().max(most, `must be at most ${most} characters`);

export const wineQuery = z
  .object({
    q: atMost(MOST_TYPED).optional(),
    label: atMost(MOST_LABEL).optional(),
    limit: queryNumber(z.int().min(1).max(200)).optional(),
  })
  .refine(({ q, label }) => (q === undefined) !== (label === undefined), {
    path: ['q'],
    error: 'give either q or label',
  });
