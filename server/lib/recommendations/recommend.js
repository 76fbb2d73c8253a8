import { affinityOf, alsoLoved, leadsOf } from '#core/recommend/affinity.js';
import { wineRowMatches } from '#core/recommend/cards.js';
import { forYou, ROW_LENGTH } from '#core/recommend/forYou.js';
import { createMatcher } from '#core/taste/matcher.js';

// What a device keeps must outlast some ratings made with no signal, and still be small.
const KEPT_AFFINITIES = 3000;
const KEPT_ALSO_LOVED = 2 * ROW_LENGTH;

const NO_MATCH = { score: null, band: null, reason: null };

const welcome = (leads, { warningOf }) => leads.filter(({ wine }) => !warningOf(wine));

/** The contract's three rows for a taster, who is { profile, ratings }. */
export function recommend(catalog, { links, tallies }, taster) {
  const matcher = createMatcher(catalog, taster);
  const leads = leadsOf(catalog, links, taster.ratings);
  const { wines, wineries } = forYou(catalog, { matcher, tallies, affinity: affinityOf(leads) });

  const wineEntry = (wine, match, becauseOf) => {
    const { id, wineryId, producer, name, vintage, varietal, style } = wine;
    const { score, band, reason } = match ?? NO_MATCH;
    return { id, wineryId, producer, name, vintage, varietal, style, score, band, reason, becauseOf };
  };
  const wineryEntry = (winery) => {
    const { score, band, reason } = matcher.wineryMatch(winery) ?? NO_MATCH;
    return { id: winery.id, name: winery.name, score, band, reason };
  };
  return {
    personalized: matcher.personalized,
    wines: wineRowMatches(wines, matcher).map((match, index) => wineEntry(wines[index], match)),
    wineries: wineries.map(wineryEntry),
    alsoLoved: alsoLoved(welcome(leads, matcher), ROW_LENGTH).map(({ wine, becauseOf }) =>
      wineEntry(wine, matcher.wineMatch(wine), becauseOf.id),
    ),
  };
}

/** One person's share of what was learned, with which their device ranks as the server would. */
export function learnedFor(catalog, { links }, taster) {
  const leads = leadsOf(catalog, links, taster.ratings);
  return {
    affinity: [...affinityOf(leads.slice(0, KEPT_AFFINITIES))],
    alsoLoved: alsoLoved(welcome(leads, createMatcher(catalog, taster)), KEPT_ALSO_LOVED).map(
      ({ wine, becauseOf }) => ({
        id: wine.id,
        becauseOf: becauseOf.id,
      }),
    ),
  };
}
