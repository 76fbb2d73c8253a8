import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCatalog } from '../catalog/catalog.js';
import { VALLEY_CENTER } from '../valley/distance.js';
import { searchWineries } from './results.js';

test("a group's results follow the band and then the score of the tasting that passes", () => {
  const offerings = [
    ['a', 'standing', 'top', 6],
    ['a', 'seated', 'stretch', 3.5],
    ['b', 'seated', 'fair', 3.2],
    ['c', 'seated', 'fair', 3.4],
  ].map(([providerId, tastingType, band, score]) => ({
    id: providerId + tastingType,
    providerId,
    tastingType,
    maxParty: 4,
    match: { band, score },
  }));
  const providers = ['a', 'b', 'c'].map((id) => ({ id, type: 'winery', ...VALLEY_CENTER, tastingTypes: [] }));
  const facts = {
    catalog: buildCatalog({ providers, wines: [], offerings }),
    origin: VALLEY_CENTER,
    usualParty: 2,
    matches: { isGroup: true, forTasting: ({ match }) => match },
  };
  const order = (filters) =>
    searchWineries(providers, { filters, sort: 'match' }, facts)
      .results.map(({ id }) => id)
      .join('');
  assert.equal(order({}), 'acb');
  assert.equal(order({ tastingType: ['seated'] }), 'cba');
  assert.equal(order({ tastingType: ['seated'], band: 'fair' }), 'cb');
});
