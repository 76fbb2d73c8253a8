import { dateOfSlot, scheduledSlots } from '#core/booking/schedule.js';
import { addDays, toIso, valleyDate, valleyInstant } from '#core/valley/time.js';
import { startingAt } from '../columns.js';

const COLUMNS = [
  ['providers', 'email', 'text'],
  ['providers', 'website', 'text'],
  ['providers', 'closedDates', 'text', startingAt('[]')],
  ['offerings', 'closedDates', 'text', startingAt('[]')],
  ['offerings', 'private', 'integer', startingAt(0)],
  ['offerings', 'checkOut', 'text'],
  ['slots', 'dayStarts', 'text'],
];

// A slot that its templates no longer give is left without, since its day's former starts are unknown.
async function recordDayStarts(db) {
  const slots = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .select(['slots.id', 'offeringId', 'start', 'slotTemplates'])
    .execute();
  for (const slot of slots) {
    const offering = { id: slot.offeringId, slotTemplates: JSON.parse(slot.slotTemplates) };
    const starts = scheduledSlots(offering, dateOfSlot(slot)).map(({ start }) => start);
    if (!starts.includes(slot.start)) continue;
    await db
      .updateTable('slots')
      .set({ dayStarts: JSON.stringify(starts) })
      .where('id', '=', slot.id)
      .execute();
  }
}

// A hotel that kept the default duration of an hour gave stays that ended on their last evening.
async function correctCheckOuts(db) {
  const stays = await db
    .selectFrom('bookings')
    .select(['id', 'start', 'end', 'nights'])
    .where('nights', 'is not', null)
    .execute();
  for (const { id, start, end, nights } of stays) {
    const lastDay = addDays(valleyDate(Date.parse(start)), nights);
    if (valleyDate(Date.parse(end)) >= lastDay) continue;
    await db
      .updateTable('bookings')
      .set({ end: toIso(valleyInstant(lastDay, '11:00')) })
      .where('id', '=', id)
      .execute();
  }
}

const markDemoPrivate = (db) =>
  db
    .updateTable('offerings')
    .set({ private: 1 })
    .where('title', 'in', ['Private Basket for Two', 'Private Cellar Tasting'])
    .where((eb) => eb.exists(eb.selectFrom('installation').select('name').where('name', '=', 'fictional')))
    .execute();

export async function up(db) {
  for (const [table, ...column] of COLUMNS)
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await recordDayStarts(db);
  await correctCheckOuts(db);
  await markDemoPrivate(db);
}
