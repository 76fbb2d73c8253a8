import { hash, randomBytes } from 'node:crypto';

const ID_BYTES = 12;

/** An id that cannot be guessed and is safe in a URL. */
export const newId = () => randomBytes(ID_BYTES).toString('hex');

/** An id of the same form that is always the same for these parts. */
export const idFrom = (...parts) => hash('sha256', parts.join('\n')).slice(0, 2 * ID_BYTES);
