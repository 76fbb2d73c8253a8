// The first requests to meet a catalog build its indexes. For a very large one that takes seconds in all, so it is
// done a step at a time, while requests still use the catalog before it.
import { chunks } from '#core/collections.js';
import { labelIndex } from '#core/search/label.js';
import { searchEntries } from '#core/search/ranking.js';
import { typedIndex } from '#core/search/typed.js';
import { tasteOf } from '#core/taste/history.js';
import { tasteIndex } from '#core/taste/tasteIndex.js';
import { bottlingOf } from '#core/wine/vintages.js';
import { politely } from '../pacing.js';
import { recommend } from '../recommendations/recommend.js';
import { packed, packedResponse } from './packed.js';

const MIN_WINES = 10_000;
const WINES_A_STEP = 10_000;

export async function warmUp(catalog, crowd) {
  if (catalog.wines.length < MIN_WINES) return;
  for (const wines of chunks(catalog.wines, WINES_A_STEP))
    await politely(() => wines.forEach((wine) => [tasteOf(wine), bottlingOf(wine)]));
  for (const build of [tasteIndex, searchEntries, typedIndex, labelIndex, packed, packedResponse])
    await politely(() => build(catalog));
  await packedResponse(catalog).zipped();
  await politely(() => recommend(catalog, crowd.current, { profile: null, ratings: [] }));
}
