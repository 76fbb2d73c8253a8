import i18next from 'i18next';
import { isTasting } from '#core/dayPlan/draft.js';
import { valleyInstant } from '#core/valley/time.js';
import { nearestTown } from '#core/valley/towns.js';
import { formatDate, formatDuration, formatMoney, formatTime, joinFacts } from '../../lib/format';
import { joinWords } from '../../lib/words';

const t = (key, values) => i18next.t(`day:${key}`, values);

export const longDate = (date) => formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
export const priceOf = ({ amount }) => (amount ? formatMoney(amount) : t('price.free'));
export const priceForParty = (stop, count) =>
  stop.amount ? t('total', { price: priceOf(stop), count }) : priceOf(stop);
export const spanOf = ({ start, end }) => t('span', { from: formatTime(start), until: formatTime(end) });
export const clockOf = (date, time) => formatTime(valleyInstant(date, time));

/** All of a plan's driving, the way back included. */
export const minutesOnRoad = ({ driveMinutes, returnMinutes }) => driveMinutes + returnMinutes;
export const drivingOf = (plan) => t('driving', { drive: formatDuration(minutesOnRoad(plan)) });

/** The towns that a plan tastes in. */
export const townsOf = ({ stops }) =>
  joinWords([...new Set(stops.filter(isTasting).flatMap((stop) => nearestTown(stop)?.name ?? []))]);

export const partyAndStart = ({ partySize, start }) =>
  joinFacts(t('guests', { count: partySize }), t('wishes.fromPlace', { place: start.name }));

/** The wishes beyond the date, party and start. */
export const otherWishes = ({ date, stops, from, until, lunch, maxPrice, amenities }) =>
  joinFacts(
    t('wishes.tastings', { count: stops }),
    lunch && t('wishes.withLunch'),
    t('span', { from: clockOf(date, from), until: clockOf(date, until) }),
    maxPrice !== null && t('wishes.upToEach', { amount: formatMoney(maxPrice) }),
    ...amenities.map((amenity) => t(`amenity.${amenity}`)),
  );

/** A change of wish that the planner proposes, in words for a button. */
export function relaxInWords(relax, date) {
  const words = {
    locked: () => t('relax.locked'),
    lunch: (lunch) => t(lunch ? 'relax.freeHour' : 'relax.noLunch'),
    maxPrice: (cents) => (cents ? t('relax.maxPrice', { amount: formatMoney(cents) }) : t('relax.anyPrice')),
    from: (time) => t('relax.from', { time: clockOf(date, time) }),
    until: (time) => t('relax.until', { time: clockOf(date, time) }),
    amenities: () => t('relax.amenities'),
    stops: (count) => t('relax.stops', { count }),
    partySize: (count) => t('relax.partySize', { count }),
  };
  const changes = Object.entries(relax ?? {});
  // The must-see winery is the very thing being added, and the excluded ones are other days' stops.
  if (changes.some(([wish]) => !words[wish])) return '';
  return joinFacts(...changes.map(([wish, value]) => words[wish](value)));
}
