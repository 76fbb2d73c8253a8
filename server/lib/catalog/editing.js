// An editor's changes. Each names the revision that it was made on, so that nobody's work is overwritten.
import { withoutEstimates } from '#core/catalog/catalog.js';
import { changedFields } from '#core/collections.js';
import { offeringFault, usualPriceUnit } from '#core/schemas/catalog.js';
import { completeWine } from '#core/taste/varietals.js';
import { ApiError, found, invalidInput } from '../errors.js';
import { hasPhotos } from './photos.js';
import { PROVIDERS, readRecord, WINES } from './records.js';
import { editCatalog, saveOfferings, saveProviders, saveWines, upsert } from './write.js';

// Each checks what a schema cannot, saves, and gives whatever else the editor should be told.
const WRITERS = {
  async providers(tx, provider, { before }) {
    if (before && before.type !== provider.type) throw invalidInput('type', 'cannot be changed');
    const added = provider.photos.filter((photo) => !before?.photos.includes(photo));
    if (!(await hasPhotos(tx, added))) throw invalidInput('photos', 'must be uploaded again');
    await saveProviders(tx, [provider]);
  },

  async wines(tx, wine) {
    if (wine.wineryId && (await readRecord(tx, PROVIDERS, wine.wineryId))?.type !== 'winery')
      throw invalidInput('wineryId', 'is not a winery');
    await saveWines(tx, [completeWine(wine)]);
  },

  async offerings(tx, fields, { before, now }) {
    if (before && before.providerId !== fields.providerId)
      throw invalidInput('providerId', 'cannot be changed');
    const provider = await readRecord(tx, PROVIDERS, fields.providerId);
    if (!provider) throw invalidInput('providerId', 'is not a provider');
    const offering = { priceUnit: usualPriceUnit(provider), ...fields };
    const fault = offeringFault(offering, provider);
    if (fault) throw invalidInput(fault.field, fault.problem);
    for (const wineId of offering.wineIds)
      if (!(await readRecord(tx, WINES, wineId))) throw invalidInput('wineIds', `${wineId} is not a wine`);
    return { overbookedSlots: await saveOfferings(tx, [offering], { now }) };
  },
};

async function changeRecord({ db, catalog }, kind, id, change) {
  const answer = await editCatalog(db, async (tx) => {
    const told = await change(tx);
    return { record: await readRecord(tx, kind, id), ...told };
  });
  // Other servers follow within a second; this one shows the editor their own change at once.
  await catalog.refresh();
  return answer;
}

export async function readAtRevision(tx, kind, id, revision) {
  const current = found(await readRecord(tx, kind, id), 'record');
  if (current.revision === revision) return current;
  throw new ApiError(409, 'edited_elsewhere', 'Someone else changed this record after you opened it.', {
    current,
  });
}

/** Whether a write has already been made, as when it is repeated after a lost reply. */
const isSavedAs = (record, fields) =>
  record && !Object.keys(changedFields(record.estimated ? withoutEstimates(record) : record, fields)).length;

const NOTHING_NEW = { offerings: { overbookedSlots: [] } };

/** A repeat saves its fields over the first try's, unless the record has been edited since. */
export const createRecord = (context, kind, id, fields) =>
  changeRecord(context, kind, id, async (tx) => {
    const current = await readRecord(tx, kind, id);
    if (isSavedAs(current, fields)) return NOTHING_NEW[kind.table];
    const before = current && (await readAtRevision(tx, kind, id, 1));
    return WRITERS[kind.table](tx, { ...fields, id }, { before, now: context.now() });
  });

export const updateRecord = (context, kind, id, { revision, ...fields }) =>
  changeRecord(context, kind, id, async (tx) => {
    const current = await readRecord(tx, kind, id);
    if (current?.revision === revision + 1 && isSavedAs(current, fields))
      return { before: current, ...NOTHING_NEW[kind.table] };
    const before = await readAtRevision(tx, kind, id, revision);
    const told = await WRITERS[kind.table](tx, { ...before, ...fields }, { before, now: context.now() });
    return { before, ...told };
  });

/** Archives or restores. Bookings and ratings that point at the record are kept either way. */
export const setActive = (context, kind, id, { active, revision }) =>
  changeRecord(context, kind, id, async (tx) => {
    const current = await readRecord(tx, kind, id);
    if (current?.revision === revision + 1 && isSavedAs(current, { active })) return;
    await upsert(tx, kind, [{ ...(await readAtRevision(tx, kind, id, revision)), active }]);
  });
