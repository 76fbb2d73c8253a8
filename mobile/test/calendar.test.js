import { calendarFile, eventsOf } from '#core/trip/calendar.js';

test('the calendar library loads and writes on the phones’ code paths', () => {
  const item = { id: 'one', title: 'Rosé, seated', startsAt: '2027-06-20T17:00:00.000Z' };
  const file = calendarFile(eventsOf(item, {}), { now: 0 });
  expect(file).toContain('\r\nDTSTART:20270620T170000Z\r\nSUMMARY:Rosé\\, seated\r\n');
});
