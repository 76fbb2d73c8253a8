// What makes one day better than another. Everything is counted in minutes of driving.
import { totalOf } from '../booking/terms.js';
import { memoize } from '../collections.js';
import { tasteOf } from '../taste/history.js';
import { winesPoured } from '../wine/tastings.js';

/** The rate of exchange: a match that is 0.1 better, at one stop, is worth a tenth of this much more driving. */
export const MINUTES_PER_MATCH_POINT = 80;

export const SAVED_WINERY_BONUS = 30;
/** How much a table is preferred to a free hour. */
export const TABLE_BONUS = 30;
/** For a tasting that pours nearly the same grapes as an earlier one. */
export const REPEAT_PENALTY = 15;

// A request may be declined, and of two equal tastings the cheaper is better.
const REQUEST_PENALTY = 5;
const CENTS_PER_MINUTE = 2000;

const MAX_PLEASANT_WAIT = 20;
const WAIT_WEIGHT = 1 / 2;
const MIN_SHARED_GRAPES = 3 / 4;

export const pricePerPerson = (offering, partySize) => totalOf(offering, { partySize }) / partySize;

export const termsPenalty = (offering, partySize) =>
  pricePerPerson(offering, partySize) / CENTS_PER_MINUTE + (offering.instantBook ? 0 : REQUEST_PENALTY);

export const waitPenalty = (minutes) => Math.max(0, minutes - MAX_PLEASANT_WAIT) * WAIT_WEIGHT;

/** The varietals that a tasting pours. */
export const grapesOf = memoize((catalog) =>
  memoize((offering) => [
    ...new Set(winesPoured(catalog, offering).wines.map((wine) => tasteOf(wine).varietal)),
  ]),
);

export function areAlike(grapes, others) {
  const shared = grapes.filter((grape) => others.includes(grape)).length;
  return shared > 0 && shared / (grapes.length + others.length - shared) >= MIN_SHARED_GRAPES;
}
