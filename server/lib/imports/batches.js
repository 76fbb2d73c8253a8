// Writes an import's records in short transactions, so that a running server's own writes go between them.
import { setTimeout as sleep } from 'node:timers/promises';
import { byId, chunks, groupBy } from '#core/collections.js';
import { isOutage } from '../../db/outage.js';
import { LOCK_POLL_MS } from '../../db/sqliteDriver.js';
import { OFFERINGS, PROVIDERS, readCatalogVersion, WINES } from '../catalog/records.js';
import { editCatalog } from '../catalog/write.js';
import { OperatorError } from '../errors.js';
import { quoted } from './refusal.js';
import { counted } from './summary.js';

export const RECORDS_PER_BATCH = 5000;
// SQLite's lock has no queue: without a pause, the next batch would take it again first.
const PAUSE_MS = 5 * LOCK_POLL_MS;

// The records were worked out with no lock held, and writing one now would undo an edit made since.
async function insistUnedited(tx, records, sinceVersion) {
  const unwritten = byId(records);
  for (const { table } of [PROVIDERS, WINES, OFFERINGS]) {
    const edited = await tx.selectFrom(table).select('id').where('changedIn', '>', sinceVersion).execute();
    const clash = edited.find(({ id }) => unwritten.has(id));
    if (clash) throw new OperatorError(`${quoted(clash.id)} was edited during the import.`);
  }
}

/** `version` is the catalog's from before the records were worked out. Gives the notes that saving adds. */
export async function saveInBatches(db, kind, changed, { version, now }) {
  const records = kind.groupOf ? [...groupBy(changed, kind.groupOf).values()].flat() : changed;
  const notes = [];
  let written = 0;
  let seenVersion = version;

  async function save(batch) {
    if (kind.outsideCatalog) return db.transaction().execute((tx) => kind.save(tx, batch, now));
    return editCatalog(db, async (tx) => {
      const ownVersion = await readCatalogVersion(tx);
      if (ownVersion > seenVersion + 1) await insistUnedited(tx, records.slice(written), seenVersion);
      seenVersion = ownVersion;
      return kind.save(tx, batch, now);
    });
  }

  try {
    for (const batch of chunks(records, RECORDS_PER_BATCH)) {
      if (written) await sleep(PAUSE_MS);
      notes.push(...((await save(batch)) ?? []));
      written += batch.length;
    }
  } catch (error) {
    if (!(error instanceof OperatorError || isOutage(error))) throw error;
    const progress = `${written.toLocaleString('en-US')} of ${counted(records.length, 'change')}`;
    const stopped = `The import stopped with ${progress} written. Run it again to finish.`;
    throw new OperatorError([error.message, stopped, ...notes].join('\n'));
  }
  return notes;
}
