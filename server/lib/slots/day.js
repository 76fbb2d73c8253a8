// Every winery's, or every restaurant's, free slots on one valley date. The database is asked each time; what is kept is only
// the work of laying its answer over the schedules, until that answer or the catalog changes.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { hasSeats, slotsOfDay } from '#core/booking/capacity.js';
import { isWithinHorizon, parseSlotId, SAME_DAY_NOTICE } from '#core/booking/schedule.js';
import { groupBy, memoize } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { toIso, valleyDate } from '#core/valley/time.js';
import { boundsOf, publicSlot, storedSlotOf } from './slots.js';

const MAX_SLOTS_KEPT = 500_000;
const MAX_DAYS_KEPT = 31;
const NO_SLOTS = Object.freeze([]);

const storedBetween = (db, from, until) =>
  db
    .selectFrom('slots')
    .select(['id', 'booked', 'closed', 'dayStarts'])
    .where('start', '>=', from)
    .where('start', '<', until)
    .execute();

const byStart = (a, b) => compareText(a.start, b.start);
const isOfType = (providerType) => (offering) => offering?.providerType === providerType;

const freeSlotsOf = (offering, date, rows) =>
  slotsOfDay(offering, date, rows.map(storedSlotOf))
    .filter((slot) => hasSeats(slot))
    .map(publicSlot);

const daysOf = memoize((catalog) =>
  memoize(
    (providerType) =>
      new LRUCache({
        max: MAX_DAYS_KEPT,
        maxSize: MAX_SLOTS_KEPT,
        sizeCalculation: ({ unbooked }) => unbooked.length + 1,
        memoMethod(date) {
          const offerings = catalog.offerings.filter(isOfType(providerType));
          return {
            providerType,
            unbooked: offerings.flatMap((offering) => freeSlotsOf(offering, date, [])).sort(byStart),
          };
        },
      }),
  ),
);

function overlay({ providerType, unbooked }, date, rows, catalog) {
  const stored = groupBy(
    rows.map((row) => ({ ...row, ...parseSlotId(row.id) })),
    ({ offeringId }) => offeringId,
  );
  const touched = [...stored.keys()].map((id) => catalog.offeringById.get(id)).filter(isOfType(providerType));
  return [
    ...unbooked.filter(({ offeringId }) => !stored.has(offeringId)),
    ...touched.flatMap((offering) => freeSlotsOf(offering, date, stored.get(offering.id))),
  ].sort(byStart);
}

// Requests that arrive together share one read. It begins after they all asked, so none is given old news.
async function refreshSoon(db, catalog, day, date) {
  await nextTurn();
  day.nextRead = null;
  const rows = await storedBetween(db, ...boundsOf(date));
  const lastRead = JSON.stringify(rows);
  if (lastRead === day.lastRead) return;
  const slots = overlay(day, date, rows, catalog);
  Object.assign(day, {
    lastRead,
    slots,
    starts: [...new Set(slots.map(({ start }) => start))],
    since: new Map(),
  });
}

/**
 * The free slots still to come on `date`, or with `sameDay` those at least an hour away today, earliest first.
 * While nothing changes it is the same list, so what is derived from it can be kept with `memoize`.
 */
export async function freeSlots(
  { db, now },
  catalog,
  { sameDay, date = valleyDate(now()), providerType = 'winery' },
) {
  if (!isWithinHorizon(date, now()) || (sameDay && date !== valleyDate(now()))) return NO_SLOTS;

  const day = daysOf(catalog)(providerType).memo(date);
  await (day.nextRead ??= refreshSoon(db, catalog, day, date));

  const earliest = toIso(now() + (sameDay ? SAME_DAY_NOTICE : 1));
  const first = day.starts.find((start) => start >= earliest);
  if (!first) return NO_SLOTS;
  if (!day.since.has(first))
    day.since.set(
      first,
      day.slots.filter(({ start }) => start >= first),
    );
  return day.since.get(first);
}
