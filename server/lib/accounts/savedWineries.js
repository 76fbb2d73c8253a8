import { toIso } from '#core/valley/time.js';
import { PROVIDERS, readRecord } from '../catalog/records.js';
import { found } from '../errors.js';

export async function listSavedWineries(db, userId) {
  const saved = db.selectFrom('savedWineries').select('wineryId').where('userId', '=', userId);
  return (await saved.orderBy('savedAt').orderBy('wineryId').execute()).map(({ wineryId }) => wineryId);
}

export async function saveWinery({ db, now }, userId, wineryId) {
  found((await readRecord(db, PROVIDERS, wineryId))?.type === 'winery', 'winery');
  await db
    .insertInto('savedWineries')
    .values({ userId, wineryId, savedAt: toIso(now()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unsaveWinery(db, userId, wineryId) {
  const removal = db
    .deleteFrom('savedWineries')
    .where('userId', '=', userId)
    .where('wineryId', '=', wineryId);
  found(await removal.returning('wineryId').executeTakeFirst(), 'saved winery');
}
