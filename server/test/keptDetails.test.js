import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aPayer, slotAt } from './support/bookings.js';
import { aValleyWithMail, newsOf } from './support/inbox.js';

async function aValleyWithEditor(t) {
  const valley = await aValleyWithMail(t);
  const [payer, editor] = [await aPayer(valley.server), await valley.server.signIn({ role: 'editor' })];
  return {
    ...valley,
    payer,
    book: async (...slot) => (await payer.book(slotAt(...slot))).body.booking.id,
    read: async (id) => (await payer.get(`/bookings/${id}`)).body.booking,
    /** Saves a record with the fields that `change` gives, and gives a function that updates its bookings. */
    async edit(path, change) {
      const { record } = (await editor.get(path)).body;
      const { revision } = (await editor.put(path, { ...record, ...change(record) })).body.record;
      return async () => (await editor.post(`${path}/update-bookings`, { revision })).body.updatedBookings;
    },
  };
}

test('a flight keeps its meeting until an editor updates it, and the mail then replaces the calendar entry', async (t) => {
  const { book, read, edit, mailsAfterJobs } = await aValleyWithEditor(t);
  const id = await book('aloft-sunrise', '2027-06-20', '06:30');
  await mailsAfterJobs();
  const updateBookings = await edit('/console/offerings/aloft-sunrise', ({ balloon }) => ({
    balloon: { ...balloon, meetMinutesBefore: 60, launchSite: 'North field' },
  }));
  assert.deepEqual([(await read(id)).balloon.meetMinutesBefore, await mailsAfterJobs()], [45, []]);

  assert.deepEqual((await Promise.all([updateBookings(), updateBookings()])).sort(), [0, 1]);
  assert.equal((await read(id)).balloon.meetMinutesBefore, 60);
  const [{ text, events }, ...others] = await mailsAfterJobs();
  assert.match(text, /^We have updated the launch site and the meeting time for your booking/);
  assert.match(text, /Meet: Sun, Jun 20, 2027 at 5:30 AM PT.*Launch site: North field/s);
  assert.deepEqual(
    [others, events.map(({ uid, sequence, dtstart }) => [uid, sequence, dtstart])],
    [[], [[id, 1, '2027-06-20T12:30:00Z']]],
  );
});

test('a new address reaches bookings and requests that are ahead, and no past or canceled one', async (t) => {
  const { server, payer, book, read, edit, mailsAfterJobs } = await aValleyWithEditor(t);
  const ids = [
    await book('larkspur-tasting', '2027-06-11', '10:00'),
    await book('larkspur-tasting', '2027-06-19', '10:00'),
    await book('larkspur-tasting', '2027-06-20', '10:00'),
    await book('larkspur-cave', '2027-06-20', '14:00'),
  ];
  await payer.post(`/bookings/${ids[1]}/cancel`);
  server.clock.set('2027-06-12T15:00:00Z');
  await mailsAfterJobs();

  const reordered = await edit('/console/offerings/larkspur-tasting', ({ wineIds }) => ({
    wineIds: wineIds.toReversed(),
  }));
  assert.equal(await reordered(), 0);
  const moved = await edit('/console/providers/larkspur', () => ({ addressLine: '9 Oak Lane' }));
  assert.equal(await moved(), 2);
  assert.deepEqual(
    (await Promise.all(ids.map(read))).map(({ addressLine }) => addressLine),
    ['1 Silverado Trail', '1 Silverado Trail', '9 Oak Lane', '9 Oak Lane'],
  );
  const mails = await mailsAfterJobs();
  assert.deepEqual(newsOf(mails), ['Changed', 'Changed']);
  assert.deepEqual(mails.map(({ events }) => events.length).sort(), [0, 1]);
});
