// A wine that the catalog does not list, which only the person who added it sees.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { completeWine } from '../taste/varietals.js';
import { fold } from '../text.js';

/** What a person can tell of a wine from its label. The last three may be null. */
export const LABEL_FIELDS = ['producer', 'name', 'vintage', 'varietal', 'style'];

export const PRIVATE_WINE_ID = /^private-[0-9a-f]{24}$/;
export const isPrivateWineId = (id) => PRIVATE_WINE_ID.test(id);

/** Takes 24 hexadecimal digits. An id need only be unique among one person's wines. */
export const privateWineId = (digits) => `private-${digits}`;

export const labelOf = (wine) =>
  Object.fromEntries(LABEL_FIELDS.map((field) => [field, wine[field] ?? null]));

const identityOf = ({ producer, name, vintage }) => `${fold(producer)}|${fold(name)}|${vintage}`;
export const isSameLabel = (a, b) => identityOf(a) === identityOf(b);

const UNKNOWN_TASTE = {
  ...Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, null])),
  estimated: [],
};

/** A wine like the catalog's, with its attributes estimated from its grape if that is known. */
export function privateWine(id, { producer, name, vintage = null, varietal = null, style = null }) {
  const wine = { id, wineryId: null, producer, name, vintage, varietal, style, private: true };
  return varietal ? completeWine(wine) : { ...wine, ...UNKNOWN_TASTE };
}
