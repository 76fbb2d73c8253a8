// The explorer's state as a link holds it. A part that cannot be read is ignored, and the rest still applies.
import { z } from 'zod';
import { clockTime, latitude, longitude, queryFlag, queryNumber } from '../schemas/common.js';
import { FILTER_FIELDS } from '../schemas/explore.js';
import { BANDS } from '../taste/bands.js';
import { clampZoom } from './camera.js';
import { SORTS } from './order.js';
import { isSet } from './tastingFilters.js';

const FILTERS = { ...FILTER_FIELDS, band: z.enum(BANDS), saved: queryFlag };

const camera = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([latitude, longitude, z.number()].map(queryNumber)))
  .transform(([lat, lng, zoom]) => ({ lat, lng, zoom: clampZoom(zoom) }));

const VIEW = {
  view: z.enum(['map', 'list']),
  sort: z.enum(SORTS),
  inArea: queryFlag,
  winery: z.string(),
  tasting: z.string(),
  time: clockTime,
  at: camera,
};

const reader = (fields) => (params) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, field.safeParse(params[name]).data]),
  );

export const readFilters = reader(FILTERS);
export const readView = reader(VIEW);

export const NO_FILTERS = readFilters({});

const WRITERS = {
  at: ({ lat, lng, zoom }) => [lat.toFixed(5), lng.toFixed(5), Number(zoom.toFixed(2))].join(),
  appellation: (names) => names.join('|'),
};

/** Filters or parts of the view as route params. What is not set becomes undefined, and so leaves the link. */
export const writeParams = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      isSet(value) ? (WRITERS[name] ?? String)(value) : undefined,
    ]),
  );
