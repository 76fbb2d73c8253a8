export const byId = (records) => new Map(records.map((record) => [record.id, record]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The fields of `after` whose values differ from those in `before`. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );

const MAX_MEMOIZED_VALUES = 20_000;

/**
 * Caches a function of one argument. An object's result is kept for as long as the object lives. Results for
 * strings and numbers are all dropped when there are too many.
 */
export function memoize(compute) {
  const byObject = new WeakMap();
  const byValue = new Map();
  return (key) => {
    const cache = typeof key === 'object' && key !== null ? byObject : byValue;
    let result = cache.get(key);
    if (result === undefined) {
      if (byValue.size >= MAX_MEMOIZED_VALUES) byValue.clear();
      cache.set(key, (result = compute(key)));
    }
    return result;
  };
}

/** Puts off a computation until its result is first asked for. */
export function lazy(compute) {
  let result;
  return () => (result ??= compute());
}
