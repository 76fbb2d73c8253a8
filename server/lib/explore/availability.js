import { SAME_DAY_NOTICE } from '#core/booking/schedule.js';
import { groupBy } from '#core/collections.js';
import { filterWineries } from '#core/explore/filters.js';
import { openingsOf } from '#core/explore/openings.js';
import { nearestFirst } from '#core/explore/order.js';
import { compareText } from '#core/text.js';
import { NEARBY_KM, VALLEY_CENTER } from '#core/valley/distance.js';
import { toIso, valleyDate } from '#core/valley/time.js';
import { freeSlots } from '../slots/day.js';
import { DAYS_AHEAD, listSlots } from '../slots/slots.js';

/** One winery's openings over the coming days, from `date` and from an hour ahead. */
export async function comingOpenings(context, catalog, winery, date = valleyDate(context.now())) {
  const earliest = toIso(context.now() + SAME_DAY_NOTICE);
  const lists = await Promise.all(
    catalog
      .offeringsOf(winery.id)
      .map((offering) => listSlots(context, offering, { date, days: DAYS_AHEAD })),
  );
  const slots = lists.flat().filter(({ start }) => start >= earliest);
  return openingsOf(slots, catalog).sort((a, b) => compareText(a.start, b.start));
}

/** Today's free slots, nearest winery first: those near a position, or without one, all from the valley center. */
export async function sameDaySlots(context, { lat, lng }) {
  const catalog = context.catalog.current;
  const free = await freeSlots(context, catalog, { sameDay: true });
  const slots = groupBy(free, (slot) => catalog.offeringById.get(slot.offeringId).providerId);
  const [origin, maxKm] = lat === undefined ? [VALLEY_CENTER] : [{ lat, lng }, NEARBY_KM];
  const open = catalog.wineries.filter(({ id }) => slots.has(id));
  return nearestFirst(filterWineries(open, { maxKm }, { origin }), origin).flatMap(({ id }) => slots.get(id));
}
