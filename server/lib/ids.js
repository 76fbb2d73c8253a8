import { randomBytes } from 'node:crypto';

/** An id that cannot be guessed and is safe in a URL. */
export const newId = () => randomBytes(12).toString('hex');
