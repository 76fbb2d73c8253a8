import { z } from 'zod';
import { queryNumber } from './common.js';

export const MAX_TYPED = 200;
export const MAX_LABEL = 2000;

const atMost = (max) => z.string().max(max, `must be at most ${max} characters`);

export const wineQuery = z
  .object({
    q: atMost(MAX_TYPED).optional(),
    label: atMost(MAX_LABEL).optional(),
    limit: queryNumber(z.int().min(1).max(200)).optional(),
  })
  .refine(({ q, label }) => (q === undefined) !== (label === undefined), {
    path: ['q'],
    error: 'give either q or label',
  });
