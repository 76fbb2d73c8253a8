// Holds the catalog in memory, and takes in the records that changed when the version in the database moves.
import { withProviderClosures } from '#core/booking/capacity.js';
import { buildCatalog } from '#core/catalog/catalog.js';
import { byId, memoize } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { readFact } from '../installation.js';
import { politely } from '../pacing.js';
import { OFFERINGS, PROVIDERS, readCatalogVersion, readRecords, WINES } from './records.js';

const KINDS = [PROVIDERS, WINES, OFFERINGS];

const isActive = (record) => record.active;
const withoutWinery = memoize((wine) => ({ ...wine, wineryId: null }));

const withoutEmail = memoize((provider) =>
  Object.fromEntries(Object.entries(provider).filter(([field]) => field !== 'email')),
);

// New fields come before the spread, or V8 gives every copy a shape of its own and reads them all slowly.
const asOfferedBy = memoize((provider) =>
  memoize((offering) => ({
    currency: 'USD',
    providerType: provider.type,
    ...withProviderClosures(offering, provider),
    exclusive: offering.exclusive && provider.isPartner,
  })),
);

function withoutWines(offering, archived) {
  const wineIds = offering.wineIds.filter((id) => !archived.has(id));
  return wineIds.length === offering.wineIds.length ? offering : { ...offering, wineIds };
}

// A record that has not changed stays the same object, so whatever was derived from it is kept.
function merge(records, changed) {
  if (!changed.length) return records;
  const replaced = byId(changed);
  return records
    .filter(({ id }) => !replaced.has(id))
    .concat(changed)
    .sort((a, b) => compareText(a.id, b.id));
}

/** What travelers may see of the records. */
function publicCatalog(records, fictional) {
  const providers = records.providers
    .filter((provider) => provider.active && provider.lat !== null)
    .map(withoutEmail);
  const live = byId(providers);
  const wines = records.wines
    .filter(isActive)
    .map((wine) => (live.has(wine.wineryId) ? wine : withoutWinery(wine)));
  const archived = byId(records.wines.filter((wine) => !wine.active));
  const offerings = records.offerings
    .filter((offering) => offering.active && live.has(offering.providerId))
    .map((offering) => asOfferedBy(live.get(offering.providerId))(offering))
    .map((offering) => withoutWines(offering, archived));
  return buildCatalog({ fictional, providers, wines, offerings });
}

/** `current` is the public catalog, and `records` is { providers, wines, offerings } with nothing left out. */
export async function openCatalog(db) {
  let queue = Promise.resolve();

  const readAtOnce = (kind) => readRecords(db, kind, store.version);

  // An import moves the version once for each batch, so no read is longer than a batch.
  async function readInSteps(kind, version) {
    const steps = [];
    for (let after = store.version; after < version; after += 1)
      steps.push(await politely(() => readRecords(db, kind, after, after + 1)));
    return steps.flat();
  }

  async function rebuildIfMoved(readChanged, prepare) {
    const version = await readCatalogVersion(db);
    if (version === store.version) return;
    const records = {};
    for (const kind of KINDS)
      records[kind.table] = merge(store.records[kind.table], await readChanged(kind, version));
    const current = publicCatalog(records, (await readFact(db, 'fictional')) === 'true');
    await prepare?.(current);
    Object.assign(store, { version, records, current });
  }

  // In turn, so that a slow rebuild cannot replace a newer one.
  function enqueue(readChanged, prepare) {
    const rebuild = () => rebuildIfMoved(readChanged, prepare);
    return (queue = queue.then(rebuild, rebuild));
  }

  const store = {
    version: -1,
    records: { providers: [], wines: [], offerings: [] },
    current: null,
    refresh: () => enqueue(readAtOnce),
    /** A refresh that nobody waits for: it gives way to requests, and awaits `prepare(next)` before it switches. */
    follow: (prepare) => enqueue(readInSteps, prepare),
  };
  await store.refresh();
  return store;
}
