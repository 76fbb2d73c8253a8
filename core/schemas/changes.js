import { z } from 'zod';

/** How long the server holds a request for changes. Proxies commonly end a silent one after a minute. */
export const MAX_WAIT_MS = 55_000;

const version = z.string().max(40).optional();

/** One version for each part of the data. A guest has only the catalog's. */
export const versions = z.object({
  catalog: z.int().min(0),
  account: version,
  trip: version,
  payments: version,
  thread: version,
  messages: version,
});
