import { z } from 'zod';
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';

export const level = z.int().min(1).max(5);

const levels = Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, level.nullable()]));

export const tasteProfile = z.object({
  ...levels,
  styles: z.array(z.enum(WINE_STYLES)).max(WINE_STYLES.length),
  byStyle: z.partialRecord(z.enum(WINE_STYLES), z.strictObject(levels).partial()).default({}),
});
