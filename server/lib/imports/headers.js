// Finds which of a file's headers stands for each of an importer's columns.
import { fold } from '#core/text.js';
import { OperatorError } from '../errors.js';
import { quoted } from './refusal.js';

export const headerKey = (header) => fold(header).replaceAll(' ', '');

// "Price (USD)" is a price. A unit that would change the reading, as in "Price (cents)", is left to be named.
const HARMLESS_REMARK = /\((\$|usd|dollars|y\/n|yes\/no|1\s*[-–]\s*[45]|required|optional|wgs ?84)\)/i;

/** Each column's position among the headers. A column's own name wins over its other names, and `named` over both. */
export function locateColumns(headers, columns, named) {
  const keys = headers.map((header) => headerKey(header.replace(HARMLESS_REMARK, '')));
  const positions = new Map();
  const position = (name, at) =>
    at >= 0 && !positions.has(name) && ![...positions.values()].includes(at) && positions.set(name, at);

  for (const [name, header] of Object.entries(named))
    position(name, headers.map(headerKey).indexOf(headerKey(header)));
  for (const [name, { aliases = [] }] of Object.entries(columns)) {
    if (name in named) continue;
    for (const alias of [name, ...aliases]) position(name, keys.indexOf(headerKey(alias)));
  }
  return positions;
}

/** Refuses headers that lack a required or named column, or that give one column twice. */
export function checkHeaders(headers, positions, columns, named) {
  const shown = headers.filter(Boolean).slice(0, 40).map(quoted).join(', ');
  for (const [name, { required, requiredWithout }] of Object.entries(columns)) {
    if (positions.has(name)) {
      const key = headerKey(headers[positions.get(name)]);
      if (headers.filter((header) => headerKey(header) === key).length > 1)
        throw new OperatorError(
          `Two columns are headed ${quoted(headers[positions.get(name)])}. Rename one.`,
        );
    } else if (name in named) {
      throw new OperatorError(`No column is headed ${quoted(named[name])}. The headers are ${shown}.`);
    } else if (required || (requiredWithout && !positions.has(requiredWithout))) {
      throw new OperatorError(
        `No column gives "${name}"${requiredWithout ? ` or "${requiredWithout}"` : ''}. The headers are ${shown}.\nRename one, or add --column ${name}=HEADER.`,
      );
    }
  }
}
