// The catalog as editors see it: read from the database, with what travellers cannot see included.
import { wineTitle } from '#core/catalog/catalog.js';
import { compareText, fold } from '#core/text.js';
import { found } from '../errors.js';
import { PROVIDERS, readRecord } from './records.js';

const PAGE_SIZE = 30;

const providerState = ({ active, lat }) => (active ? (lat === null ? 'awaitingPin' : 'live') : 'archived');

async function providerRows(db) {
  const rows = await db
    .selectFrom('providers')
    .select(['id', 'type', 'name', 'addressLine', 'town', 'isPartner', 'active', 'lat'])
    .execute();
  return rows.map(({ active, lat, isPartner, ...row }) => ({
    ...row,
    isPartner: isPartner === 1,
    state: providerState({ active, lat }),
  }));
}

async function wineRows(db, wineryId) {
  const rows = await db
    .selectFrom('wines')
    .select(['id', 'name', 'vintage', 'producer', 'varietal', 'style', 'active'])
    .$if(Boolean(wineryId), (query) => query.where('wineryId', '=', wineryId))
    .execute();
  return rows.map(({ active, vintage, ...row }) => ({
    ...row,
    name: wineTitle({ name: row.name, vintage }),
    state: active ? 'live' : 'archived',
  }));
}

async function offeringRows(db, providerId) {
  const rows = await db
    .selectFrom('offerings')
    .innerJoin('providers', 'providers.id', 'offerings.providerId')
    .select(['offerings.id', 'title as name', 'price', 'priceUnit', 'exclusive', 'offerings.active'])
    .select(['type', 'name as providerName', 'isPartner', 'lat', 'providers.active as providerActive'])
    .$if(Boolean(providerId), (query) => query.where('providerId', '=', providerId))
    .execute();
  return rows.map(({ active, providerActive, lat, exclusive, isPartner, ...row }) => ({
    ...row,
    exclusive: Boolean(exclusive && isPartner),
    state: active ? (providerActive && lat !== null ? 'live' : 'hidden') : 'archived',
  }));
}

const LISTS = {
  providers: { rowsOf: providerRows, searched: ['name', 'addressLine', 'town'] },
  wines: { rowsOf: wineRows, searched: ['name', 'producer', 'varietal'] },
  offerings: { rowsOf: offeringRows, searched: ['name', 'providerName'] },
};

const inNameOrder = (rows) =>
  rows
    .map((row) => ({ row, key: fold(row.name) }))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.row.id, b.row.id))
    .map(({ row }) => row);

/** One page of the records that hold every word of `q`, with how many such records are in each state. */
export async function findRecords(db, { table }, { q, state, type, page }) {
  const { rowsOf, searched } = LISTS[table];
  const words = fold(q).split(' ').filter(Boolean);
  const holdsWords = (row) => {
    const text = fold(searched.map((field) => row[field]).join(' '));
    return words.every((word) => text.includes(word));
  };
  const matches = (await rowsOf(db)).filter(
    (row) => (!type || row.type === type) && (!words.length || row.id === q || holdsWords(row)),
  );

  const counts = {};
  for (const row of matches) counts[row.state] = (counts[row.state] ?? 0) + 1;
  const rows = inNameOrder(matches.filter((row) => (state ? row.state === state : row.state !== 'archived')));
  return {
    rows: rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    total: rows.length,
    hasMore: rows.length > page * PAGE_SIZE,
    counts,
  };
}

/** A record for its form. A provider comes with its wines and offerings. */
export async function openRecord(db, kind, id) {
  const record = found(await readRecord(db, kind, id), 'record');
  if (kind !== PROVIDERS) return { record };
  return {
    record,
    wines: inNameOrder(await wineRows(db, id)),
    offerings: inNameOrder(await offeringRows(db, id)),
  };
}
