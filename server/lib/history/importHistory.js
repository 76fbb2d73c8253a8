// Imports one person's wine history: all of it in one transaction, or, as a dry run, none.
import { chunks, groupBy } from '#core/collections.js';
import { isPrivateWineId, labelOf } from '#core/wine/privateWine.js';
import { invalidInput, OperatorError } from '../errors.js';
import { nextVersion } from '../ratings/changes.js';
import { addRatings } from '../ratings/manyRatings.js';
import { checkRoomFor, listUnratedWines } from '../ratings/privateWines.js';
import { listRatings } from '../ratings/ratings.js';
import { wineFinder } from './findWine.js';
import { readHistory } from './readHistory.js';

const IDS_PER_READ = 1000;

function readOrRefuse(bytes) {
  try {
    return readHistory(bytes);
  } catch (error) {
    throw error instanceof OperatorError ? invalidInput('file', error.message) : error;
  }
}

async function winesNamedIn(db, rows) {
  const ids = rows.map(({ givenId }) => givenId).filter((id) => id && !isPrivateWineId(id));
  const wines = [];
  for (const some of chunks(ids, IDS_PER_READ))
    wines.push(
      ...(await db.selectFrom('wines').select(['id', 'producer', 'name']).where('id', 'in', some).execute()),
    );
  return wines;
}

/** Of one wine's rows, the latest. Vivino lists the newest first, so without dates that is the first. */
const latestOf = (rows) => rows.reduce((latest, row) => (row.createdAt > latest.createdAt ? row : latest));

async function plan(db, { catalog, userId, file, importId }) {
  const stored = await listRatings(db, userId);
  const mine = [...(await listUnratedWines(db, userId)), ...stored.map(({ wine }) => wine)];
  const findWine = wineFinder(catalog, { mine, named: await winesNamedIn(db, file.ratings) });
  // What this same import made, before its reply was lost, is counted as it was then.
  const rated = new Set(stored.filter((rating) => rating.importId !== importId).map(({ wineId }) => wineId));

  const ratings = [];
  const skipped = [...file.skipped];
  const skip = ({ line, title }, code, why) => skipped.push({ line, title, code, why });
  for (const [wineId, rows] of groupBy(file.ratings, findWine)) {
    const latest = latestOf(rows);
    for (const row of rows) {
      if (rated.has(wineId)) skip(row, 'already_rated', 'the wine is already rated, and that rating stays');
      else if (row !== latest) skip(row, 'repeated', `the rating on line ${latest.line} is used`);
      else ratings.push({ ...row, wineId });
    }
  }
  const held = new Set(mine.map(({ id }) => id));
  const newWines = ratings.filter(({ wineId }) => isPrivateWineId(wineId) && !held.has(wineId));
  await checkRoomFor(db, userId, newWines.length);
  return { ratings, skipped };
}

const byLine = (entries) => entries.sort((a, b) => a.line - b.line);

export async function importHistory({ db, catalog, now }, userId, bytes, { importId, dryRun }) {
  const job = { catalog: catalog.current, userId, file: readOrRefuse(bytes), importId };
  const { ratings, skipped } = dryRun
    ? await plan(db, job)
    : await db.transaction().execute(async (tx) => {
        // Makes other edits wait, so that what is reported is what is written.
        await nextVersion(tx);
        const planned = await plan(tx, job);
        await addRatings(tx, userId, planned.ratings, { importId, now: now() });
        return planned;
      });

  const privateCount = ratings.filter(({ wineId }) => isPrivateWineId(wineId)).length;
  return {
    importId: dryRun || !ratings.length ? null : importId,
    listed: ratings.length - privateCount,
    private: privateCount,
    ratings: byLine(ratings).map(({ line, wineId, wine, stars }) => ({
      ...{ line, wineId, stars },
      wine: labelOf(catalog.current.wineById.get(wineId) ?? wine),
    })),
    skipped: byLine(skipped),
    warnings: ratings.flatMap(({ line, title, warnings }) =>
      warnings.map((each) => ({ line, title, ...each })),
    ),
  };
}
