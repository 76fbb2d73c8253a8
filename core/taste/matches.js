// How wines, wineries and tastings suit one person or a group. Every screen and route asks here.
import { lazy, memoize } from '../collections.js';
import { cheapestFirst, winesPoured } from '../wine/tastings.js';
import { bandsAmong, betterBand, byMatch, suits, WINE_SCALE, WINERY_SCALE, worseBand } from './bands.js';
import { leastHappy, visitOf } from './group.js';
import { createMatcher } from './matcher.js';
import { groupReason, tastingReason } from './reasons.js';

const GROUP_SCALE = { shares: WINERY_SCALE.shares, floors: WINE_SCALE.floors };

/**
 * `people` are one or more { id, name, profile, ratings }, or { id, name, matcher }. Anyone with an empty profile
 * is left out. Each function gives a match, { score, band, reason }, or null when there is no score.
 *
 * - A wine's also has `warning`: see `historyOf`.
 * - A tasting's also has `offering`, `wines`, `listed` (false if those are just the winery's wines) and `tasters`:
 *   see `visitOf`.
 * - A group's has `isGroup` and `tasters`. Its winery is the best tasting there, with a null `offering` if it has none.
 */
export function createMatches(catalog, people) {
  const isGroup = people.length > 1;
  const tasters = people
    .map(({ id, name, matcher, ...taster }) => ({
      id,
      name,
      matcher: matcher ?? createMatcher(catalog, taster),
    }))
    .filter(({ matcher }) => matcher.personalized);

  function visitTo(offering, { wines, listed }) {
    const least = leastHappy(tasters.map((taster) => visitOf(taster, wines)));
    return least && { score: least.score, band: least.band, tasters: least.tasters, offering, wines, listed };
  }
  const tastingVisit = memoize((offering) => visitTo(offering, winesPoured(catalog, offering)));
  const canShare = ({ maxParty = Infinity }) => maxParty >= people.length;
  const visitsAt = memoize(({ id }) => {
    const offerings = catalog.offeringsOf(id);
    if (offerings.length) return cheapestFirst(offerings).filter(canShare).map(tastingVisit);
    return [visitTo(null, { wines: catalog.winesOf(id), listed: false })];
  });

  // A group's tastings are placed among each winery's best, so that a winery and that tasting share a band.
  const visitBands = lazy(() => {
    const byWinery = catalog.wineries
      .map((winery) =>
        visitsAt(winery)
          .filter(Boolean)
          .map((visit) => (suits(visit) ? visit.score : 0)),
      )
      .filter((scores) => scores.length);
    return isGroup
      ? bandsAmong(
          byWinery.map((scores) => Math.max(...scores)),
          GROUP_SCALE,
        )
      : bandsAmong(byWinery.flat(), WINE_SCALE);
  });

  const matchOfVisit = memoize((visit) => {
    if (!visit) return null;
    const { score, offering, wines, listed } = visit;
    const band = worseBand(visit.band, betterBand(visitBands()(score), 'fair'));
    const reason = isGroup ? groupReason(visit.tasters) : tastingReason(visit, tasters[0].matcher);
    return { score, band, reason, isGroup, tasters: visit.tasters, offering, wines, listed };
  });

  function groupWineMatch(wine) {
    const least = leastHappy(
      tasters.map(({ id, name, matcher }) => {
        const banded = matcher.bandedWine(wine);
        return banded && { id, name, score: banded.score, band: banded.band, warning: banded.warning };
      }),
    );
    if (!least) return null;
    const warning = least.tasters.find((taster) => taster.warning)?.warning ?? null;
    return { ...least, isGroup, warning, reason: groupReason(least.tasters) };
  }

  const alone = tasters[0]?.matcher;
  const bestOf = (visits) => visits.map(matchOfVisit).filter(Boolean).sort(byMatch)[0] ?? null;
  return {
    personalized: tasters.length > 0,
    isGroup,
    forWine: memoize((wine) => (isGroup ? groupWineMatch(wine) : (alone?.wineMatch(wine) ?? null))),
    forWinery: memoize((winery) =>
      isGroup ? bestOf(visitsAt(winery)) : (alone?.wineryMatch(winery) ?? null),
    ),
    forTasting: (offering) => matchOfVisit(tastingVisit(offering)),
    /** A tasting's score alone, which needs no other tasting to be scored. */
    tastingScore: (offering) => tastingVisit(offering)?.score ?? null,
    /** The match of the best of some offerings that seat everyone, and of the cheaper among equals. */
    bestTasting: (offerings) => bestOf(cheapestFirst(offerings).filter(canShare).map(tastingVisit)),
  };
}
