/** Reads positions written as "lat,lng lat,lng …". */
export const points = (text) =>
  text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [lat, lng] = pair.split(',').map(Number);
      return { lat, lng };
    });

/** Reads a table of names and their positions as a list of `{ name, [field]: positions }`. */
export const shapes = (field, table) =>
  Object.entries(table).map(([name, text]) => ({ name, [field]: points(text) }));
