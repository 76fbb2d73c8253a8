// How a row finds the stored record that it means.
import { createHash } from 'node:crypto';
import { byId, groupBy } from '#core/collections.js';
import { fold } from '#core/text.js';
import { quoted, refuse } from './refusal.js';

/** A name as it identifies a record. Apostrophes keep their place: Stag's Leap is not Stags' Leap. */
export const nameKey = (name) =>
  name
    .replaceAll('&', ' and ')
    .split(/['’‘`´]/)
    .map(fold)
    .join("'");

/** Whether one name holds all the words of the other, as "Quail Gate Winery" does those of "Quail Gate". */
export function areAlike(...names) {
  const [shorter, longer] = names.map((name) => nameKey(name).split(' ')).sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.includes(word));
}

/** The id of a record whose row gives none. It is the same in every import of that row. */
export const idFrom = (...parts) => createHash('sha256').update(parts.join('\n')).digest('hex').slice(0, 24);

const described = ({ id, type, addressLine }) => `${id} (${[type, addressLine].filter(Boolean).join(', ')})`;

/** A function that gives the provider which a cell names by id or name. It refuses an unknown one if `required`. */
export function providerFinder(providers, { field, noun }) {
  const ids = byId(providers);
  const exactly = groupBy(providers, ({ name }) => nameKey(name));
  const loosely = groupBy(providers, ({ name }) => fold(name));

  function byName(name, required) {
    const named = exactly.get(nameKey(name)) ?? loosely.get(fold(name)) ?? [];
    const live = named.filter(({ active, lat }) => active && lat !== null);
    const matches = live.length ? live : named;
    if (matches.length === 1) return matches[0];
    if (!matches.length && !required) return undefined;
    if (!matches.length) refuse(`${quoted(name)} is not the id or name of any ${noun}`, field);
    return refuse(
      `${quoted(name)} has several records; give one of their ids: ${matches.map(described).join(', ')}`,
      field,
    );
  }

  return (cell, { required = true } = {}) => {
    if (!ids.get(cell)) ids.set(cell, byName(cell, required));
    return ids.get(cell);
  };
}
