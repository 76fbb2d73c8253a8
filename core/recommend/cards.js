// One person's matches for a row of cards, each with a reason that the row has not used yet if there is one.
import { pourReasons, variedReasons } from '../taste/reasons.js';

/** `reasonsOf` gives the choices for a record that has a match. */
function withVariedReasons(records, matchOf, reasonsOf) {
  const reasons = variedReasons(records.map((record) => (matchOf(record) ? reasonsOf(record) : [null])));
  return records.map((record, index) => matchOf(record) && { ...matchOf(record), reason: reasons[index] });
}

export const wineRowMatches = (wines, matcher) =>
  withVariedReasons(wines, matcher.wineMatch, matcher.reasonsFor);

export const wineryRowMatches = (catalog, wineries, { forWinery, bestTasting }) =>
  withVariedReasons(wineries, forWinery, (winery) => [
    forWinery(winery).reason,
    ...pourReasons(bestTasting(catalog.offeringsOf(winery.id))),
  ]);
