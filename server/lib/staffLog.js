// Who among the staff changed what, and when. An entry outlives its author's account, without the name,
// and never names a traveler.
import { parseSlotId } from '#core/booking/schedule.js';
import { isDeclined } from '#core/booking/states.js';
import { wineTitle } from '#core/catalog/catalog.js';
import { toIso } from '#core/valley/time.js';
import { readBooking } from './bookings/read.js';
import { OFFERINGS, PROVIDERS, readRecord, WINES } from './catalog/records.js';
import { newId } from './ids.js';

const PAGE_SIZE = 50;
// As in /console/wines/ID, /desk/slots/ID/close and /bookings/ID/confirm.
const WRITE_PATH = /^(?:\/console|\/desk)?\/(\w+)\/([^/]+)(?:\/([\w-]+))?$/;

const nameRecord = (kind) => async (db, id) => {
  const record = await readRecord(db, kind, id);
  return record && { name: record.title ?? wineTitle(record) };
};

const NAMERS = {
  providers: nameRecord(PROVIDERS),
  wines: nameRecord(WINES),
  offerings: nameRecord(OFFERINGS),
  async bookings(db, id, action) {
    const booking = await readBooking({ db }, id);
    if (!booking) return undefined;
    const { title, providerName, start, reference } = booking;
    // Confirming a request whose card is refused declines it.
    const outcome = action === 'confirm' && isDeclined(booking) ? 'refuse' : action;
    return { action: outcome, name: `${title} · ${providerName}`, start, reference };
  },
  async slots(db, id) {
    const { offeringId, start } = parseSlotId(id);
    const offering = await readRecord(db, OFFERINGS, offeringId);
    const provider = await readRecord(db, PROVIDERS, offering.providerId);
    return { name: `${offering.title} · ${provider.name}`, start };
  },
};

/** What a write did, and to which record, as far as its path tells. */
async function describeChange(db, { method, path }) {
  const [, kind, encodedId, action = method === 'POST' ? 'create' : 'edit'] = WRITE_PATH.exec(path) ?? [];
  const id = encodedId && decodeURIComponent(encodedId);
  const naming = await NAMERS[kind]?.(db, id, action);
  return naming && { action, kind, id, ...naming };
}

/** `change` is what the path does not tell, such as the `fields` of an edit. */
export async function logStaffWrite({ db, now }, { change, ...write }) {
  const whole = { ...(await describeChange(db, write)), ...change };
  await db
    .insertInto('staffLog')
    .values({ ...write, id: newId(), at: toIso(now()), change: whole.name ? JSON.stringify(whole) : null })
    .execute();
}

/** One page of the log, newest first. */
export async function readStaffLog(db, page) {
  const entries = await db
    .selectFrom('staffLog')
    .leftJoin('users', 'users.id', 'staffLog.userId')
    .select(['staffLog.id', 'at', 'method', 'path', 'change', 'displayName', 'email'])
    .orderBy('at', 'desc')
    .orderBy('staffLog.id')
    .limit(PAGE_SIZE + 1)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const described = entries.slice(0, PAGE_SIZE).map(async (entry) => ({
    ...entry,
    change: JSON.parse(entry.change) ?? (await describeChange(db, entry)),
  }));
  return { entries: await Promise.all(described), hasMore: entries.length > PAGE_SIZE };
}
