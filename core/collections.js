export const byId = (records) => new Map(records.map((record) => [record.id, record]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Remembers what `derive` makes of an object for as long as that object lives. */
export function oncePer(derive) {
  const derived = new WeakMap();
  return (source) => {
    const known = derived.get(source);
    return known === undefined ? derived.set(source, derive(source)).get(source) : known;
  };
}

const MOST_REMEMBERED = 20_000;

/** Remembers what `convert` makes of a text or a number, and starts afresh when it holds too many. */
export function remembering(convert) {
  const known = new Map();
  return (key) => {
    if (!known.has(key)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(key, convert(key));
    }
    return known.get(key);
  };
}
