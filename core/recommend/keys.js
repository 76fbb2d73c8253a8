// Fills a layout's wine and winery keys, by which "For you" is ordered. One number holds the whole order:
// merit (a score in points, with co-liking as its fraction) above standing (the smoothed rating).
import { oncePer } from '../collections.js';
import { dislikePoints, fitOfLevels, POINTS_PER_SCORE, stylePoints, varietalPoints } from '../taste/score.js';
import { pool, smoothingAmong } from './figures.js';
import { layoutOf } from './layout.js';

// Nine bits of points, 24 of fraction and 19 of standing fit the 53 that a number holds exactly.
const MERIT_STEPS = 2 ** 24;
const STANDING_STEPS = 2 ** 19;
const STANDING_PER_STAR = 100_000;
const UNSCORED = -1;

const keyOf = (merit, standing) => Math.floor(merit * MERIT_STEPS) * STANDING_STEPS + standing;

const standingsOf = oncePer((catalog) =>
  oncePer((tallies) => {
    const { wines, wineries } = layoutOf(catalog);
    const smoothed = smoothingAmong(tallies);
    const standing = (tally) => Math.round(smoothed(tally) * STANDING_PER_STAR);
    const tallyOf = (wine) => tallies.get(wine.id);
    return {
      wines: Int32Array.from(wines.map(tallyOf).map(standing)),
      wineries: Int32Array.from(wineries, ({ id }) => standing(pool(catalog.winesOf(id).map(tallyOf)))),
    };
  }),
);

/** The fast path: each distinct taste and varietal is scored once, then one pass adds them up for every wine. */
export function keyByPalate(catalog, tallies, matcher, affinity) {
  const { wines, placeOf, wineryAt, tastes, varietals, wineKeys, wineryKeys } = layoutOf(catalog);
  const standings = standingsOf(catalog)(tallies);
  const [tasteAt, varietalAt, standingAt] = [tastes.at, varietals.at, standings.wines];

  const byTaste = tastes.kinds.map((taste) => {
    const fit = fitOfLevels(matcher.wantedByStyle.get(taste.style), taste.levels);
    return fit === null ? UNSCORED : fit + stylePoints(matcher.profile, taste);
  });
  const byVarietal = new Int32Array(varietals.kinds.length);
  for (const [varietal, liked] of matcher.likedByVarietal)
    byVarietal[varietals.numbers.get(varietal)] = varietalPoints(liked);

  const totals = new Int32Array(wineryKeys.length + 1);
  const counts = new Int32Array(wineryKeys.length + 1);
  for (let place = 0; place < wines.length; place += 1) {
    let points = byTaste[tasteAt[place]];
    if (points !== UNSCORED) {
      points += byVarietal[varietalAt[place]];
      totals[wineryAt[place]] += points;
      counts[wineryAt[place]] += 1;
    }
    wineKeys[place] = keyOf(points, standingAt[place]);
  }

  for (const [wineId, stars] of matcher.starsByWine) {
    const place = placeOf.get(wineId);
    if (place !== undefined && byTaste[tasteAt[place]] !== UNSCORED)
      totals[wineryAt[place]] += dislikePoints(stars);
  }
  for (let at = 0; at < affinity.places.length; at += 1)
    wineKeys[affinity.places[at]] += affinity.strengths[at] * STANDING_STEPS;
  for (let place = 0; place < wineryKeys.length; place += 1) {
    const merit = counts[place] ? totals[place] / counts[place] : UNSCORED;
    wineryKeys[place] = keyOf(merit, standings.wineries[place]);
  }
}

function keyByMerit(catalog, tallies, { ofWine, ofWinery }) {
  const { wines, wineries, wineKeys, wineryKeys } = layoutOf(catalog);
  const standings = standingsOf(catalog)(tallies);
  wines.forEach((wine, place) => (wineKeys[place] = keyOf(ofWine(wine), standings.wines[place])));
  wineries.forEach(
    (winery, place) => (wineryKeys[place] = keyOf(ofWinery(winery), standings.wineries[place])),
  );
}

/** For an empty profile: the highest-rated, with the preferred styles, and wineries that pour one, first. */
export function keyByRating(catalog, tallies, styles) {
  const isPreferred = (wine) => styles.includes(wine.style);
  keyByMerit(catalog, tallies, {
    ofWine: (wine) => Number(styles.length > 0 && isPreferred(wine)),
    ofWinery({ id }) {
      const poured = catalog.winesOf(id);
      return poured.length ? Number(styles.length > 0 && poured.some(isPreferred)) : UNSCORED;
    },
  });
}

/** For a group, whose matches are worked out elsewhere. */
export function keyByMatches(catalog, tallies, { forWine, forWinery }) {
  // Half a step up, so that a score's rounding error cannot part two that are equal.
  const meritOf = (match) => (match ? match.score * POINTS_PER_SCORE + 0.5 / MERIT_STEPS : UNSCORED);
  keyByMerit(catalog, tallies, {
    ofWine: (wine) => meritOf(forWine(wine)),
    ofWinery: (winery) => meritOf(forWinery(winery)),
  });
}
