// The catalog as editors see it, with what travelers cannot see included.
import { wineTitle } from '#core/catalog/catalog.js';
import { byId, memoize } from '#core/collections.js';
import { createFinder } from '#core/search/finder.js';
import { compareText, fold } from '#core/text.js';
import { found } from '../errors.js';
import { countAffected } from './bookingsAffected.js';
import { OFFERINGS, readRecord, WINES } from './records.js';

const PAGE_SIZE = 30;

const providerState = ({ active, lat }) => (active ? (lat === null ? 'awaitingPin' : 'live') : 'archived');

/** A table's row, with what it is sorted by and found by. */
const entryOf = (row, parentId, ...searched) => ({
  row,
  parentId,
  key: fold(row.name),
  texts: [row.name, ...searched],
});

const providerEntry = memoize((provider) => {
  const { id, type, name, addressLine, town, isPartner } = provider;
  const row = { id, type, name, addressLine, town, isPartner, state: providerState(provider) };
  return entryOf(row, null, addressLine, town);
});

const wineEntry = memoize((wine) => {
  const { id, producer, varietal, style } = wine;
  const state = wine.active ? 'live' : 'archived';
  return entryOf(
    { id, name: wineTitle(wine), producer, varietal, style, state },
    wine.wineryId,
    producer,
    varietal,
    style,
  );
});

function offeringEntry({ id, title, price, priceUnit, exclusive, active }, provider) {
  const row = {
    id,
    name: title,
    price,
    priceUnit,
    type: provider.type,
    providerName: provider.name,
    exclusive: exclusive && provider.isPartner,
    state: active ? (providerState(provider) === 'live' ? 'live' : 'hidden') : 'archived',
  };
  return entryOf(row, provider.id, provider.name);
}

// Records are in order of id, which therefore breaks ties.
const inNameOrder = (entries) => entries.sort((a, b) => compareText(a.key, b.key));

const providerEntries = memoize((providers) => inNameOrder(providers.map(providerEntry)));
const wineEntries = memoize((wines) => inNameOrder(wines.map(wineEntry)));
const offeringEntries = memoize((providers) =>
  memoize((offerings) => {
    const providerById = byId(providers);
    return inNameOrder(offerings.map((own) => offeringEntry(own, providerById.get(own.providerId))));
  }),
);

const ENTRIES = {
  providers: ({ providers }) => providerEntries(providers),
  wines: ({ wines }) => wineEntries(wines),
  offerings: ({ providers, offerings }) => offeringEntries(providers)(offerings),
};

const finderOf = memoize((entries) => createFinder(entries, ({ texts }) => texts));

async function latestEntries({ catalog }, table) {
  await catalog.refresh();
  return ENTRIES[table](catalog.records);
}

const latestRows = async (context, table, isWanted) =>
  (await latestEntries(context, table)).filter(isWanted).map(({ row }) => row);

/** One page of the records that have every word of `q`, or it as their id, with how many are in each state. */
export async function findRecords(context, { table }, { q, state, type, page }) {
  const entries = await latestEntries(context, table);
  const withWords = new Set(finderOf(entries)(q));
  const matches = entries
    .filter((entry) => (!type || entry.row.type === type) && (entry.row.id === q || withWords.has(entry)))
    .map(({ row }) => row);

  const counts = {};
  for (const row of matches) counts[row.state] = (counts[row.state] ?? 0) + 1;
  const rows = matches.filter((row) => (state ? row.state === state : row.state !== 'archived'));
  return {
    rows: rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    total: rows.length,
    hasMore: rows.length > page * PAGE_SIZE,
    counts,
  };
}

/** A record for its form. A provider comes with its wines and offerings, and an offering with what it pours. */
export async function openRecord(context, kind, id) {
  const record = found(await readRecord(context.db, kind, id), 'record');
  if (kind === WINES) return { record };
  const opened = { record, ...(await countAffected(context, kind, record)) };
  if (kind === OFFERINGS)
    return {
      ...opened,
      wines: await latestRows(context, 'wines', ({ row }) => record.wineIds.includes(row.id)),
    };
  const own = (table) => latestRows(context, table, ({ parentId }) => parentId === id);
  return { ...opened, wines: await own('wines'), offerings: await own('offerings') };
}
