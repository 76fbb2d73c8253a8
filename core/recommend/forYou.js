// "For you": the one ranking that both the server and the app run.
import { groupBy, memoize } from '../collections.js';
import { compareText } from '../text.js';
import { NO_AFFINITY } from './affinity.js';
import { NO_TALLIES, pool, smoothingAmong } from './figures.js';
import { varied } from './variety.js';

export const ROW_LENGTH = 10;
const PER_PRODUCER = 2;
const NO_SCORE = -1;

const sortedBy = (records, ratingOf) =>
  records
    .map((record) => ({ record, rating: ratingOf(record) }))
    .sort((a, b) => b.rating - a.rating || compareText(a.record.id, b.record.id))
    .map(({ record }) => record);

/** Wines and wineries by smoothed rating, then by id. */
const crowdOrder = memoize((catalog) =>
  memoize((tallies) => {
    const smoothed = smoothingAmong(tallies);
    const ratingOf = (wines) => smoothed(pool(wines.map(({ id }) => tallies.get(id))));
    return {
      wines: sortedBy(catalog.wines, (wine) => ratingOf([wine])),
      wineries: sortedBy(catalog.wineries, ({ id }) => ratingOf(catalog.winesOf(id))),
    };
  }),
);

/** Lists of the records that share a score, best score first, each in the order given. */
const tiersOf = (records, scoreOf) =>
  [...groupBy(records, (record) => scoreOf(record) ?? NO_SCORE)]
    .sort(([a], [b]) => b - a)
    .map(([, tier]) => tier);

function scoringFor(catalog, matcher, group) {
  if (group) {
    return {
      wineScore: (wine) => group.forWine(wine)?.score,
      wineryScore: (winery) => group.forWinery(winery)?.score,
    };
  }
  if (matcher.personalized) return matcher;

  // An empty profile has no scores, so its preferred styles come first.
  const isPreferred = (wine) => Boolean(matcher.profile?.styles.includes(wine.style));
  return {
    wineScore: (wine) => Number(isPreferred(wine)),
    wineryScore({ id }) {
      const wines = catalog.winesOf(id);
      return wines.length ? Number(wines.some(isPreferred)) : null;
    },
  };
}

/**
 * The wines not yet rated, and the wineries, that best suit a `matcher`'s person, or else the `group` whose
 * { forWine, forWinery } is given. No wine has a warning. Ties go to the higher `affinity`, then to the crowd's `tallies`, then by id.
 */
export function forYou(catalog, { matcher, group, tallies = NO_TALLIES, affinity = NO_AFFINITY }) {
  const { wines, wineries } = crowdOrder(catalog)(tallies);
  const { wineScore, wineryScore } = scoringFor(catalog, matcher, group);
  const strengths = matcher.personalized && !group ? affinity : NO_AFFINITY;
  const strengthOf = ({ id }) => strengths.get(id) ?? 0;
  const isWelcome = (wine) => !matcher.warningOf(wine) && !group?.forWine(wine)?.warning;

  function* unratedWines() {
    for (const tier of tiersOf(wines, wineScore))
      yield* tier
        .filter((wine) => !matcher.starsByWine.has(wine.id) && isWelcome(wine))
        .sort((a, b) => strengthOf(b) - strengthOf(a));
  }
  return {
    wines: varied(unratedWines(), { count: ROW_LENGTH, perProducer: PER_PRODUCER }),
    wineries: tiersOf(wineries, wineryScore).flat().slice(0, ROW_LENGTH),
  };
}
