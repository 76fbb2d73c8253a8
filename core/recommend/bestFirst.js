export const LEFT_OUT = -Infinity;

function bestBetween(keys, from, to) {
  let best = from;
  let bestKey = keys[from];
  for (let at = from + 1; at < to; at += 1) {
    if (keys[at] > bestKey) {
      best = at;
      bestKey = keys[at];
    }
  }
  return best;
}

/**
 * Yields the places of `keys`, largest key first and earliest place among equals, using the keys up as it goes.
 * `renew` may give a place that was just yielded a lower key, to come again.
 * It keeps only the best of each of √n blocks, so the first few cost one pass and no sort.
 */
export function* bestFirst(keys, renew = () => LEFT_OUT) {
  const size = Math.ceil(Math.sqrt(keys.length));
  const leaders = new Int32Array(size && Math.ceil(keys.length / size));
  const leadingKeys = new Float64Array(leaders.length);
  const elect = (block) => {
    leaders[block] = bestBetween(keys, block * size, Math.min((block + 1) * size, keys.length));
    leadingKeys[block] = keys[leaders[block]];
  };
  for (let block = 0; block < leaders.length; block += 1) elect(block);

  while (leaders.length) {
    const block = bestBetween(leadingKeys, 0, leaders.length);
    if (leadingKeys[block] === LEFT_OUT) return;
    yield leaders[block];
    keys[leaders[block]] = renew(leaders[block]);
    elect(block);
  }
}

export function firstOf(items, count) {
  const first = [];
  for (const item of items) if (first.push(item) === count) break;
  return first;
}
