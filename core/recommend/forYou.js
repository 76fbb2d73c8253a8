// "For you": the one ranking that both the server and the app run.
import { groupBy, memoize } from '../collections.js';
import { BANDS, byMatch, suits } from '../taste/bands.js';
import { compareText } from '../text.js';
import { NO_AFFINITY } from './affinity.js';
import { NO_TALLIES, pool, smoothingAmong } from './figures.js';
import { varied } from './variety.js';

export const ROW_LENGTH = 10;
const VARIETY = { count: ROW_LENGTH, perProducer: 2 };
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

function scoringFor(catalog, matcher) {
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

const isOffered = (matcher, wine) => !matcher.starsByWine.has(wine.id) && !matcher.warningOf(wine);

/** The first of some ranked wineries. One whose wines are mostly ruled out only fills a row that is short. */
function firstWineries(ranked, matcher) {
  const chosen = new Set();
  for (const isTaken of [(winery) => !matcher.isUnwelcome(winery), () => true])
    for (const winery of ranked) if (chosen.size < ROW_LENGTH && isTaken(winery)) chosen.add(winery);
  return ranked.filter((winery) => chosen.has(winery));
}

/**
 * The wines, neither rated nor ruled out, and the wineries that best suit a `matcher`'s person. Ties go to the
 * higher `affinity`, then to the crowd's `tallies`, then by id.
 */
export function forYou(catalog, { matcher, tallies = NO_TALLIES, affinity = NO_AFFINITY }) {
  const { wines, wineries } = crowdOrder(catalog)(tallies);
  const { wineScore, wineryScore } = scoringFor(catalog, matcher);
  const strengths = matcher.personalized ? affinity : NO_AFFINITY;
  const strengthOf = ({ id }) => strengths.get(id) ?? 0;

  function* offeredWines() {
    for (const tier of tiersOf(wines, wineScore)) {
      if (strengths.size) tier.sort((a, b) => strengthOf(b) - strengthOf(a));
      for (const wine of tier) if (isOffered(matcher, wine)) yield wine;
    }
  }
  return {
    wines: varied(offeredWines(), VARIETY),
    wineries: firstWineries(tiersOf(wineries, wineryScore).flat(), matcher),
  };
}

// Within a band, a card on which everyone's badge is better comes first.
const worstRank = ({ tasters }) => Math.max(...tasters.map(({ band }) => BANDS.indexOf(band)));
const byBadges = (a, b) => (a.band === b.band && worstRank(a) - worstRank(b)) || byMatch(a, b);

/**
 * For a group's `matches`: the wineries with the best tastings to share, and only those wines that suit everyone.
 * `matcher` is that of the person asking. Ties go to the crowd's `tallies`, then by id.
 */
export function forUs(catalog, { matches: { forWine, forWinery }, matcher, tallies = NO_TALLIES }) {
  const { wines, wineries } = crowdOrder(catalog)(tallies);
  const bestFirst = (records, matchOf) =>
    records.filter(matchOf).sort((a, b) => byBadges(matchOf(a), matchOf(b)));
  const shared = wines.filter((wine) => suits(forWine(wine)) && isOffered(matcher, wine));
  return {
    wines: varied(bestFirst(shared, forWine), VARIETY),
    wineries: bestFirst(wineries, forWinery).slice(0, ROW_LENGTH),
  };
}
