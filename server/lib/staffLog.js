// Who among the staff changed what, and when. An entry outlives its author's account, without the name.
import { wineTitle } from '#core/catalog/catalog.js';
import { toIso } from '#core/valley/time.js';
import { OFFERINGS, PROVIDERS, readRecord, WINES } from './catalog/records.js';
import { newId } from './ids.js';

const PAGE_SIZE = 50;
const CATALOG_PATH = /^\/console\/(\w+)\/([^/]+)(?:\/(archive|restore))?$/;

export const logStaffWrite = ({ db, now }, { userId, method, path }) =>
  db
    .insertInto('staffLog')
    .values({ id: newId(), at: toIso(now()), userId, method: method.toUpperCase(), path })
    .execute();

/** For a write to the catalog: what was done, and to which record. */
async function describeChange(db, { method, path }) {
  const [, table, encodedId, action = method === 'PUT' ? 'edit' : 'create'] = CATALOG_PATH.exec(path) ?? [];
  const kind = [PROVIDERS, WINES, OFFERINGS].find((known) => known.table === table);
  const record = kind && (await readRecord(db, kind, decodeURIComponent(encodedId)));
  return record && { action, kind: table, id: record.id, name: record.title ?? wineTitle(record) };
}

/** One page of the log, newest first. */
export async function readStaffLog(db, page) {
  const entries = await db
    .selectFrom('staffLog')
    .leftJoin('users', 'users.id', 'staffLog.userId')
    .select(['staffLog.id', 'at', 'method', 'path', 'displayName', 'email'])
    .orderBy('at', 'desc')
    .orderBy('staffLog.id')
    .limit(PAGE_SIZE + 1)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const described = entries
    .slice(0, PAGE_SIZE)
    .map(async (entry) => ({ ...entry, change: await describeChange(db, entry) }));
  return { entries: await Promise.all(described), hasMore: entries.length > PAGE_SIZE };
}
