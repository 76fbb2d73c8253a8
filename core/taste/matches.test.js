// The rules of advice, held over random palates, ratings and groups.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalog } from '../catalog/catalog.js';
import { wineRowMatches, wineryRowMatches } from '../recommend/cards.js';
import { forUs, forYou } from '../recommend/forYou.js';
import { profile, situation } from '../recommend/test/arbitraries.js';
import { plainWarning } from '../recommend/test/plain.js';
import { tastingsAt } from '../wine/tastings.js';
import { BANDS, bandsAmong, suits, WINE_SCALE } from './bands.js';
import { createMatcher } from './matcher.js';
import { createMatches } from './matches.js';
import { ratedWinesOf } from './palate.js';

const RUNS = { seed: 15, numRuns: 150 };

const tasting = fc.record({
  picks: fc.array(fc.nat(), { maxLength: 3 }),
  maxParty: fc.constantFrom(2, 8),
  price: fc.nat(3),
});

/** A catalog with tastings, and me and my companions. Some people are hard to please, so cautions are common. */
const outing = fc
  .record({
    situation,
    tastings: fc.array(tasting, { minLength: 10, maxLength: 30 }),
    avoidedVarietals: fc.subarray(['Merlot', 'Syrah'], { maxLength: 1 }),
    harshness: fc.constantFrom(0, 2),
    companions: fc.array(profile, { minLength: 1, maxLength: 3 }),
  })
  .map(({ situation: { catalog, taster }, tastings, avoidedVarietals, harshness, companions }) => {
    const offerings = tastings.map(({ picks, ...terms }, index) => {
      const providerId = catalog.wineries[index % 12].id;
      const wines = catalog.winesOf(providerId);
      const wineIds = wines.length ? [...new Set(picks.map((pick) => wines[pick % wines.length].id))] : [];
      return { id: `tasting-${index}`, providerId, wineIds, ...terms };
    });
    const me = {
      id: 'me',
      profile: { ...taster.profile, avoidedVarietals },
      ratings: taster.ratings.map(({ wineId, stars }) => ({
        wineId,
        stars: stars === 5 ? 5 : Math.max(stars - harshness, 1),
      })),
    };
    const rated = ratedWinesOf(catalog, me.ratings);
    return {
      catalog: buildCatalog({ ...catalog, offerings }),
      me,
      rated,
      party: [me, ...companions.map((each, index) => ({ id: `companion-${index}`, profile: each }))],
      warningOf: (wine) => plainWarning(me.profile, rated, wine),
    };
  });

const holds = (check) => fc.assert(fc.property(outing, check), RUNS);
const rank = ({ band }) => BANDS.indexOf(band);

test('a wine that is disliked, avoided or draws a caution is never praised, counted or recommended', () => {
  const seen = new Set();
  holds(({ catalog, me, party, warningOf }) => {
    const matcher = createMatcher(catalog, me);
    const matches = createMatches(catalog, party);
    for (const wine of catalog.wines) {
      seen.add(warningOf(wine));
      assert.equal(matcher.warningOf(wine), warningOf(wine));
      if (warningOf(wine)) assert.ok(!suits(matcher.wineMatch(wine)) && !suits(matches.forWine(wine)));
    }
    for (const winery of catalog.wineries.filter(matcher.wineryMatch)) {
      const match = matcher.wineryMatch(winery);
      const { length: suited } = catalog.winesOf(winery.id).map(matcher.wineMatch).filter(suits);
      assert.equal(match.reason.values.count ?? Number(match.reason.key.endsWith('onlyWineSuits')), suited);
      if (suits(match)) assert.ok(suited > 0);
    }
    const offered = [...forYou(catalog, { matcher }).wines, ...forUs(catalog, { matches, matcher }).wines];
    assert.deepEqual(offered.filter(warningOf), []);
  });
  assert.deepEqual(seen, new Set([null, 'disliked', 'avoided', 'caution']));
});

test('a liked wine suits, and among unrated ones a higher score never has a lower band', () => {
  holds(({ catalog, me, warningOf }) => {
    const { wineMatch, starsByWine } = createMatcher(catalog, me);
    const welcome = catalog.wines.filter((wine) => wineMatch(wine) && !warningOf(wine));
    for (const wine of welcome) if (starsByWine.get(wine.id) >= 4) assert.ok(suits(wineMatch(wine)));
    const unrated = welcome.filter(({ id }) => !starsByWine.has(id)).map(wineMatch);
    for (const a of unrated) assert.ok(unrated.every((b) => a.score < b.score || rank(a) <= rank(b)));
  });
});

test('a reason cites only liked wines of the same grape and style, and only where they outnumber disliked ones', () => {
  let cited = 0;
  holds(({ catalog, me, rated }) => {
    const { wineMatch, reasonsFor } = createMatcher(catalog, me);
    for (const wine of catalog.wines.filter(wineMatch)) {
      const kin = rated.filter(
        (each) => each.wine.varietal === wine.varietal && each.wine.style === wine.style,
      );
      const liked = kin.filter(({ stars }) => stars >= 4);
      for (const { key, values } of reasonsFor(wine)) {
        if (key.endsWith('.like')) assert.ok(liked.some((each) => each.wine.producer === values.producer));
        if (!key.endsWith('.varietal')) continue;
        cited += 1;
        assert.equal(values.count, liked.length);
        assert.ok(liked.length > kin.filter(({ stars }) => stars <= 2).length);
      }
    }
  });
  assert.ok(cited > 0);
});

test('everyone’s pours are poured there, welcome, and in their styles where there are any', () => {
  holds(({ catalog, party, warningOf }) => {
    const { forTasting } = createMatches(catalog, party);
    const matchers = party.map((person) => createMatcher(catalog, person));
    for (const offering of catalog.offerings.filter(forTasting)) {
      const match = forTasting(offering);
      const poured = offering.wineIds.length
        ? offering.wineIds.map((id) => catalog.wineById.get(id))
        : catalog.winesOf(offering.providerId);
      assert.equal(match.listed, offering.wineIds.length > 0);
      assert.equal(match.score, Math.min(...match.tasters.map(({ score }) => score)));
      for (const [index, taster] of match.tasters.entries()) {
        const { styles } = party[index].profile;
        const welcome = poured.filter(
          (wine) => matchers[index].wineMatch(wine) && (index || !warningOf(wine)),
        );
        const inStyle = welcome.filter(({ style }) => !styles.length || styles.includes(style));
        assert.ok(taster.pours.every(({ wine }) => (inStyle.length ? inStyle : welcome).includes(wine)));
        assert.equal(taster.pours.length > 0, welcome.length > 0);
        assert.equal(suits(taster), inStyle.map(matchers[index].wineMatch).some(suits));
        assert.ok(rank(match) >= rank(taster));
      }
    }
  });
});

test('a group’s winery is the tasting that leads its page, which seats them all', () => {
  holds(({ catalog, party }) => {
    const matches = createMatches(catalog, party);
    for (const winery of catalog.wineries) {
      const match = matches.forWinery(winery);
      if (!match?.offering) continue;
      assert.equal(tastingsAt(catalog, winery, matches)[0].match, match);
      assert.ok(match.offering.maxParty >= party.length);
    }
  });
});

test('a row repeats a reason only when a card has no other, and names only wines that a tasting lists', () => {
  holds(({ catalog, me }) => {
    const matcher = createMatcher(catalog, me);
    const { wines, wineries } = forYou(catalog, { matcher });
    const texts = wineRowMatches(wines, matcher).map((match) => JSON.stringify(match?.reason));
    for (const [index, wine] of wines.entries()) {
      const earlier = texts.slice(0, index);
      if (matcher.wineMatch(wine) && earlier.includes(texts[index]))
        assert.ok(matcher.reasonsFor(wine).every((reason) => earlier.includes(JSON.stringify(reason))));
    }
    for (const [index, match] of wineryRowMatches(
      catalog,
      wineries,
      createMatches(catalog, [me]),
    ).entries()) {
      if (!match?.reason.key.endsWith('.pours')) continue;
      const { varietal, kind } = match.reason.values;
      const listed = catalog.offeringsOf(wineries[index].id).flatMap(({ wineIds }) => wineIds);
      const named = listed
        .map((id) => catalog.wineById.get(id))
        .filter((wine) => wine.varietal === varietal && wine.style === kind);
      assert.ok(named.map(matcher.wineMatch).some(suits));
    }
  });
});

test('bands cut near a tenth and a third, keep ties whole, and praise no poor best', () => {
  const countsOf = (scores) => {
    const bands = scores.map(bandsAmong(scores, WINE_SCALE));
    return BANDS.map((band) => bands.filter((each) => each === band).length);
  };
  const tiers = (...pairs) => pairs.flatMap(([score, count]) => Array(count).fill(score));
  assert.deepEqual(countsOf(Array.from({ length: 90 }, (_, index) => 4 + index / 60)), [9, 21, 30, 30]);
  assert.deepEqual(countsOf(tiers([5.5, 4], [5.3, 30], [5, 33], [4, 33])), [4, 30, 33, 33]);
  assert.deepEqual(countsOf(tiers([5, 80], [4, 20])), [0, 80, 0, 20]);
  assert.deepEqual(countsOf(tiers([3.4, 10], [3, 90])), [0, 0, 10, 90]);
  assert.deepEqual(countsOf([5.5, 5.3, 4.4, 3]), [2, 1, 0, 1]);
});
