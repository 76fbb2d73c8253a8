// What "For you" is ordered by first: a merit for each kind of wine, in whole numbers, and one for each winery.
import { dislikePoints, fitOfLevels, POINTS_PER_SCORE, stylePoints, varietalPoints } from '../taste/score.js';
import { layoutOf } from './layout.js';

const UNSCORED = -1;

function pointsOfKinds({ tastes, tastesByStyle, varietals, kinds }, matcher) {
  const byTaste = new Int32Array(tastes.items.length);
  for (const [style, own] of tastesByStyle) {
    const [wanted, bonus] = [matcher.wantedByStyle.get(style), stylePoints(matcher.profile, { style })];
    for (const taste of own) {
      const fit = fitOfLevels(wanted, tastes.items[taste].levels);
      byTaste[taste] = fit === null ? UNSCORED : fit + bonus;
    }
  }
  const byVarietal = new Int32Array(varietals.items.length);
  for (const [varietal, liked] of matcher.likedByVarietal)
    byVarietal[varietals.numbers.get(varietal)] = varietalPoints(liked);

  const points = new Int32Array(kinds.items.length);
  kinds.items.forEach(({ taste, varietal }, kind) => {
    points[kind] = byTaste[taste] === UNSCORED ? UNSCORED : byTaste[taste] + byVarietal[varietal];
  });
  return points;
}

function meanPoints(ofKinds, poured, from, to, penalty) {
  let total = penalty;
  let scored = 0;
  for (let at = from; at < to; at += 1) {
    const points = ofKinds[poured[at]];
    if (points === UNSCORED) continue;
    total += points;
    scored += 1;
  }
  return scored ? total / scored : UNSCORED;
}

/** Each distinct taste and varietal is scored once; only the wineries' means visit every wine. */
export function meritsByPalate(catalog, matcher) {
  const layout = layoutOf(catalog);
  const { wines, kinds, placeOf, wineryPlaceOf, poured, pouredFrom } = layout;
  const ofKinds = pointsOfKinds(layout, matcher);

  const penalties = new Int32Array(layout.wineries.length);
  for (const [wineId, stars] of matcher.starsByWine) {
    const place = placeOf.get(wineId);
    const winery = wineryPlaceOf.get(wines[place]?.wineryId);
    if (winery !== undefined && ofKinds[kinds.at[place]] !== UNSCORED)
      penalties[winery] += dislikePoints(stars);
  }
  const ofWineries = new Float64Array(penalties.length);
  for (let at = 0; at < ofWineries.length; at += 1)
    ofWineries[at] = meanPoints(ofKinds, poured, pouredFrom[at], pouredFrom[at + 1], penalties[at]);
  return { ofKinds, ofWineries };
}

/** For an empty profile: the preferred styles, and wineries that pour one, come first. */
export function meritsByStyle(catalog, { profile }) {
  const { tastes, kinds, wineries, poured, pouredFrom } = layoutOf(catalog);
  const ofKinds = kinds.items.map(({ taste }) =>
    profile?.styles.includes(tastes.items[taste].style) ? 1 : 0,
  );
  const ofWineries = new Float64Array(wineries.length).fill(UNSCORED);
  for (let winery = 0; winery < ofWineries.length; winery += 1)
    for (let at = pouredFrom[winery]; at < pouredFrom[winery + 1]; at += 1)
      if (ofKinds[poured[at]] > ofWineries[winery]) ofWineries[winery] = ofKinds[poured[at]];
  return { ofKinds, ofWineries };
}

/** For a group, whose matches are worked out elsewhere. Any unrated wine speaks for its kind. */
export function meritsOfGroup(catalog, { starsByWine }, { forWine, forWinery }) {
  const { wines, kinds, wineries } = layoutOf(catalog);
  const pointsOf = (match) => (match ? match.score * POINTS_PER_SCORE : UNSCORED);
  const samples = [];
  wines.forEach((wine, place) => starsByWine.has(wine.id) || (samples[kinds.at[place]] = wine));
  return {
    ofKinds: kinds.items.map((_, kind) => pointsOf(samples[kind] && forWine(samples[kind]))),
    ofWineries: wineries.map((winery) => pointsOf(forWinery(winery))),
  };
}
