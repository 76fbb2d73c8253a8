// A person's affinity: how strongly the wines they enjoyed lead, by the learned links, to those they have not rated.
// It is { places, strengths }, the strengths being whole numbers relative to the strongest.
import { oncePer } from '../collections.js';
import { LIKED_STARS } from '../taste/score.js';
import { bestFirst, firstOf } from './bestFirst.js';
import { layoutOf } from './layout.js';
import { enjoyed } from './learn.js';
import { varied } from './variety.js';

// Below the steps in one point of a wine's key, so that affinity only ever breaks a tie.
const STRONGEST = 999_999;
const NOT_LISTED = -1;

export const NO_AFFINITY = { places: [], strengths: [] };

// Links outlive catalog edits, so they number wines in their own way.
const bridgeOf = oncePer((catalog) =>
  oncePer(({ wineIds }) => {
    const { placeOf } = layoutOf(catalog);
    return {
      placeAt: new Int32Array(wineIds.map((id) => placeOf.get(id) ?? NOT_LISTED)),
      sums: new Float64Array(wineIds.length),
      bestLeads: new Float64Array(wineIds.length),
      leaders: new Int32Array(wineIds.length),
    };
  }),
);

/** Also gives, as `leads`, the place of the person's own wine that did most for each. */
export function affinityOf(catalog, links, ratings) {
  const { placeAt, sums, bestLeads, leaders } = bridgeOf(catalog)(links);
  const { starts, targets, weights, numberOf } = links;
  const reached = [];
  const rated = [];
  for (const { wineId, stars } of ratings) {
    const source = numberOf.get(wineId);
    if (source === undefined || placeAt[source] === NOT_LISTED) continue;
    rated.push(source);
    if (!enjoyed(stars)) continue;
    // Weights are below one, so a wine that was liked is always named before one that was only passable.
    const precedence = Number(stars >= LIKED_STARS);
    for (let at = starts[source]; at < starts[source + 1]; at += 1) {
      const target = targets[at];
      if (sums[target] === 0) reached.push(target);
      sums[target] += weights[at];
      if (precedence + weights[at] <= bestLeads[target]) continue;
      bestLeads[target] = precedence + weights[at];
      leaders[target] = source;
    }
  }

  for (const source of rated) sums[source] = 0;
  const open = reached.filter((target) => sums[target] > 0 && placeAt[target] !== NOT_LISTED);
  const most = open.reduce((largest, target) => Math.max(largest, sums[target]), 0);
  const affinity = {
    places: open.map((target) => placeAt[target]),
    strengths: open.map((target) => Math.ceil((sums[target] / most) * STRONGEST)),
    leads: open.map((target) => placeAt[leaders[target]]),
  };
  for (const target of reached) sums[target] = bestLeads[target] = 0;
  return affinity;
}

/** Positions within an affinity, strongest first, and by id among equals. */
function strongestFirst({ places, strengths }) {
  const keys = new Float64Array(places.length);
  for (let at = 0; at < keys.length; at += 1) keys[at] = strengths[at] * 2 ** 32 - places[at];
  return bestFirst(keys);
}

/** "Loved by palates like yours": [{ wine, becauseOf }], where `becauseOf` is one of the person's own wines. */
export function alsoLoved(catalog, affinity, count) {
  const { wines } = layoutOf(catalog);
  const wineAt = (at) => wines[affinity.places[at]];
  return varied(strongestFirst(affinity), wineAt, { count }).map((at) => ({
    wine: wineAt(at),
    becauseOf: wines[affinity.leads[at]],
  }));
}

/** The strongest `count` of an affinity as [wine id, strength] pairs, for a device to keep. */
export function packAffinity(catalog, affinity, count) {
  const { wines } = layoutOf(catalog);
  return firstOf(strongestFirst(affinity), count).map((at) => [
    wines[affinity.places[at]].id,
    affinity.strengths[at],
  ]);
}

export function unpackAffinity(catalog, pairs) {
  const { placeOf } = layoutOf(catalog);
  const listed = pairs.filter(([id]) => placeOf.has(id));
  return { places: listed.map(([id]) => placeOf.get(id)), strengths: listed.map(([, strength]) => strength) };
}
