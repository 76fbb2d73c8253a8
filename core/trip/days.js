// The itinerary day by day. A stay appears on each day that it touches, and anything else once.
import { isCalledOff } from '../booking/states.js';
import { compareText } from '../text.js';
import { DAY, datesFrom, toIso, valleyDate, valleyInstant } from '../valley/time.js';
import { isAhead } from './itinerary.js';

const BEDTIME = '23:59';

function rowsOf(item) {
  const whole = { item, part: 'whole', date: item.date, at: item.startsAt };
  const lastDate = valleyDate(Date.parse(item.endsAt));
  if (item.kind !== 'lodging' || isCalledOff(item) || lastDate === item.date) return [whole];
  const nights = (Date.parse(lastDate) - Date.parse(item.date)) / DAY;
  const [, ...between] = datesFrom(item.date, nights);
  return [
    { ...whole, part: 'checkIn', nights },
    ...between.map((date, passed) => {
      const at = toIso(valleyInstant(date, BEDTIME));
      return { item, part: 'night', date, at, night: passed + 2, nights };
    }),
    { item, part: 'checkOut', date: lastDate, at: item.endsAt, nights },
  ];
}

/** [{ item, part, date, at }] in order. `part` is 'whole', or a stay's 'checkIn', 'night' or 'checkOut'. */
export const dayRows = (items) => items.flatMap(rowsOf).sort((a, b) => compareText(a.at, b.at));

export const isRowAhead = ({ item, part, date }, now) =>
  part === 'whole' ? isAhead(item, now) : date >= valleyDate(now);
