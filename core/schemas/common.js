// Building blocks for every input, shared by the app's forms and the server's routes.
import { z } from 'zod';

export const id = z.string().min(1).max(200);
export const isoDate = z.iso.date('must be a real date, written YYYY-MM-DD');
export const clockTime = z.iso.time({ precision: -1, error: 'must be a time, written HH:mm' });
export const instant = z.iso.datetime({ offset: true });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const text = (max) => z.string().trim().max(max);
export const requiredText = (max) => text(max).min(1, 'is required');

export const idParams = z.object({ id });

// A query string holds only text; these read it as the value that `schema` expects.
const asNumber = (value) => (typeof value === 'string' && value.trim() ? Number(value) : value);
export const queryNumber = (schema) => z.preprocess(asNumber, schema);
export const queryFlag = z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] });
export const queryList = (item) =>
  z.preprocess((value) => [value].flat().join().split(',').filter(Boolean), z.array(item).max(50));
