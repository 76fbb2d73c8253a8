import { randomInt } from 'node:crypto';

// No vowels, so that it spells no word, and nothing that is misread as 0, 1, 2, 5 or 8.
const LETTERS = 'CDFGHJKMNPRTVWX';
const CHARACTERS = `${LETTERS}34679`;

const pick = (from, length) => Array.from({ length }, () => from[randomInt(from.length)]).join('');

/** A reference that no booking has, such as K7M4-XD93. It starts with a letter, so a spreadsheet reads text. */
export async function newReference(db) {
  const reference = `${pick(LETTERS, 1)}${pick(CHARACTERS, 3)}-${pick(CHARACTERS, 4)}`;
  const taken = await db.selectFrom('bookings').select('id').where('reference', '=', reference).execute();
  return taken.length ? newReference(db) : reference;
}
