// Whether the database has room. Only a write can tell, so one is tried while there is cause for doubt.
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { isStorageFull } from '../db/outage.js';

const MIN_FREE_BYTES = 16 * 2 ** 20;
// More than a booking writes, so that the last free pages do not pass for room.
const TRIAL_BYTES = 128 * 2 ** 10;

const tryWriting = (db) =>
  db.transaction().execute(async (tx) => {
    const trial = { name: 'trial', value: randomBytes(TRIAL_BYTES).toString('hex') };
    await tx.insertInto('installation').values(trial).execute();
    await tx.deleteFrom('installation').where('name', '=', trial.name).execute();
  });

async function isDiskLow({ databaseUrl, dataDir, inMemory }) {
  if (databaseUrl || inMemory) return false;
  const { bavail, bsize } = await fs.statfs(dataDir);
  return bavail * bsize < MIN_FREE_BYTES;
}

export function watchStorage({ db, config }) {
  let wasFull = false;
  let check;

  async function insistOnRoom() {
    if (!wasFull && !(await isDiskLow(config))) return;
    await tryWriting(db);
    wasFull = false;
  }

  return {
    noteFailure: (error) => void (wasFull ||= isStorageFull(error)),
    /** Throws the database's error if it is full. Calls that overlap share one trial. */
    insistOnRoom: () => (check ??= insistOnRoom().finally(() => (check = undefined))),
  };
}
