// Every winery's free slots on one valley date. The database is asked each time; what is kept is only
// the work of laying its answer over the schedules, until that answer or the catalog changes.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import {
  isWithinHorizon,
  parseSlotId,
  SAME_DAY_NOTICE,
  scheduledSlots,
  seatsLeft,
} from '#core/booking/schedule.js';
import { byId, oncePer } from '#core/collections.js';
import { compareText } from '#core/text.js';
import { addDays, toIso, valleyDate, valleyInstant } from '#core/valley/time.js';
import { prepared } from '../../db/queries.js';

const MOST_SLOTS_KEPT = 500_000;
const MOST_DAYS_KEPT = 31;
const NO_SLOTS = Object.freeze([]);

// One text for the whole day is far cheaper to fetch than its rows, and says by itself whether anything changed.
const storedAsText = prepared((db, from, until) =>
  db
    .selectFrom('slots')
    .select(sql`string_agg(id || '=' || capacity || ',' || booked || ',' || closed || ';', '')`.as('text'))
    .where('start', '>=', from)
    .where('start', '<', until),
);
const STORED_SLOT = /(.+?~\d{8}T\d{4})=(\d+),(\d+),(\d);/gs;

const slotsIn = (text) =>
  Array.from(text.matchAll(STORED_SLOT), ([, id, capacity, booked, closed]) => ({
    id,
    ...parseSlotId(id),
    capacity: closed === '1' ? 0 : Number(capacity),
    booked: Number(booked),
  }));

const byStart = (a, b) => compareText(a.start, b.start);
const isTasting = (offering) => offering?.providerType === 'winery';

const daysOf = oncePer(
  (catalog) =>
    new LRUCache({
      max: MOST_DAYS_KEPT,
      maxSize: MOST_SLOTS_KEPT,
      sizeCalculation: ({ scheduled }) => scheduled.length + 1,
      memoMethod(date) {
        const offerings = catalog.offerings.filter(isTasting);
        return { scheduled: offerings.flatMap((offering) => scheduledSlots(offering, date)).sort(byStart) };
      },
    }),
);

// Requests that arrive together share one read. It begins after they all asked, so none is given old news.
async function readSoon(db, day, date) {
  await nextTurn();
  day.nextRead = null;
  return storedAsText(db, ...[date, addDays(date, 1)].map((edge) => toIso(valleyInstant(edge))));
}

function overlay(scheduled, stored, catalog) {
  const tastings = stored.filter((slot) => isTasting(catalog.offeringById.get(slot.offeringId)));
  return [...byId([...scheduled, ...tastings]).values()].filter((slot) => seatsLeft(slot) > 0).sort(byStart);
}

/**
 * The free slots still to come on `date`, or with `sameDay` those at least an hour away today, earliest first.
 * While nothing changes it is the same list, so what is derived from it can be kept with `oncePer`.
 */
export async function freeSlots({ db, now }, catalog, { sameDay, date = valleyDate(now()) }) {
  if (!isWithinHorizon(date, now()) || (sameDay && date !== valleyDate(now()))) return NO_SLOTS;

  const day = daysOf(catalog).memo(date);
  const [{ text }] = await (day.nextRead ??= readSoon(db, day, date));
  if (day.text !== text) {
    const slots = overlay(day.scheduled, slotsIn(text ?? ''), catalog);
    Object.assign(day, {
      text,
      slots,
      starts: [...new Set(slots.map(({ start }) => start))],
      since: new Map(),
    });
  }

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
