// Wines and wineries, best first. Each whole order is packed into one number, merit above the tie-breaks,
// within the 53 bits that a number holds exactly.
import { oncePer } from '../collections.js';
import { bestFirst, LEFT_OUT } from './bestFirst.js';
import { pool, smoothingAmong } from './figures.js';
import { layoutOf } from './layout.js';

const AFFINITY_STEPS = 2 ** 20;
const RANK_STEPS = 2 ** 24;
const FRACTION_STEPS = 2 ** 24;
const STANDING_STEPS = 2 ** 19;
const STANDING_PER_STAR = 100_000;
const NOBODY = -1;

/** What the crowd decides, whoever asks: each kind's wines as a queue, by smoothed rating and then by id. */
const standingsOf = oncePer((catalog) =>
  oncePer((tallies) => {
    const { wines, wineries, kinds } = layoutOf(catalog);
    const smoothed = smoothingAmong(tallies);
    const standing = (tally) => Math.round(smoothed(tally) * STANDING_PER_STAR);
    const tallyOf = (wine) => tallies.get(wine.id);
    const ofWines = wines.map(tallyOf).map(standing);
    const worstFirst = [...wines.keys()].sort((a, b) => ofWines[a] - ofWines[b] || b - a);

    const firsts = new Int32Array(kinds.items.length).fill(NOBODY);
    const [followers, ranks] = [new Int32Array(wines.length), new Int32Array(wines.length)];
    worstFirst.forEach((place, rank) => {
      ranks[place] = rank;
      followers[place] = firsts[kinds.at[place]];
      firsts[kinds.at[place]] = place;
    });
    const ofWineries = wineries.map(({ id }) => standing(pool(catalog.winesOf(id).map(tallyOf))));
    return { firsts, followers, ranks, ofWineries };
  }),
);

/**
 * Yields the places of the wines that are not `rated`, by merging the kinds' queues, so the cost does not grow
 * with the number of wines. A wine with affinity jumps its queue: it also stands in one of its own.
 */
export function* winesInOrder(catalog, tallies, merits, { places, strengths }, rated) {
  const { wines, kinds } = layoutOf(catalog);
  const { firsts, followers, ranks } = standingsOf(catalog)(tallies);
  const keyOf = (place, strength = 0) =>
    (Math.round(merits[kinds.at[place]]) * AFFINITY_STEPS + strength) * RANK_STEPS + ranks[place];

  const heads = new Int32Array(firsts.length + places.length);
  heads.set(firsts);
  heads.set(places, firsts.length);
  const keys = new Float64Array(heads.length);
  for (let queue = 0; queue < keys.length; queue += 1)
    keys[queue] = keyOf(heads[queue], queue < firsts.length ? 0 : strengths[queue - firsts.length]);

  function advance(queue) {
    heads[queue] = queue < firsts.length ? followers[heads[queue]] : NOBODY;
    return heads[queue] === NOBODY ? LEFT_OUT : keyOf(heads[queue]);
  }
  const given = new Set();
  for (const queue of bestFirst(keys, advance)) {
    const place = heads[queue];
    if (!given.has(place) && !rated.has(wines[place].id)) yield place;
    given.add(place);
  }
}

export function wineriesInOrder(catalog, tallies, merits) {
  const { ofWineries } = standingsOf(catalog)(tallies);
  const keys = new Float64Array(merits.length);
  for (let at = 0; at < keys.length; at += 1)
    keys[at] = Math.round(merits[at] * FRACTION_STEPS) * STANDING_STEPS + ofWineries[at];
  return bestFirst(keys);
}
