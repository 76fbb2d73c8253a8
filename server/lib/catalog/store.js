// Holds the public catalog in memory, and rebuilds it when the version in the database moves.
import { buildCatalog } from '#core/catalog/catalog.js';
import { byId } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { readFact } from '../installation.js';
import { OFFERINGS, PROVIDERS, readRecords, WINES } from './records.js';

async function readActive(db, kind) {
  const records = await readRecords(db, kind);
  return records.filter((record) => record.active).sort((a, b) => compareText(a.id, b.id));
}

async function loadCatalog(db) {
  const providers = (await readActive(db, PROVIDERS)).filter((provider) => provider.lat !== null);
  const live = byId(providers);
  const wines = (await readActive(db, WINES)).map((wine) =>
    live.has(wine.wineryId) ? wine : { ...wine, wineryId: null },
  );
  const poured = byId(wines);
  const offerings = (await readActive(db, OFFERINGS))
    .filter((offering) => live.has(offering.providerId))
    .map((offering) => ({
      ...offering,
      currency: 'USD',
      providerType: live.get(offering.providerId).type,
      exclusive: offering.exclusive && live.get(offering.providerId).isPartner,
      wineIds: offering.wineIds.filter((id) => poured.has(id)),
    }));
  return buildCatalog({
    fictional: (await readFact(db, 'fictional')) === 'true',
    providers,
    wines,
    offerings,
  });
}

export async function openCatalog(db) {
  let builtVersion;
  let queue = Promise.resolve();

  async function rebuildIfMoved() {
    const { version } = await db.selectFrom('catalogVersion').select('version').executeTakeFirstOrThrow();
    if (version === builtVersion) return;
    store.current = await loadCatalog(db);
    builtVersion = version;
  }

  const store = {
    current: null,
    // In turn, so that a slow rebuild cannot replace a newer one.
    refresh: () => (queue = queue.then(rebuildIfMoved, rebuildIfMoved)),
  };
  await store.refresh();
  return store;
}
