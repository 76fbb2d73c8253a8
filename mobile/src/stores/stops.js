// Where my trip already takes me, for the map to show and to measure from.
import { groupBy, oncePer } from '#core/collections.js';
import { useBookings } from './trip';

const STANDING = ['requested', 'confirmed'];
const NONE = [];

const stopsOf = oncePer((bookings) =>
  groupBy(
    bookings.filter(({ status }) => STANDING.includes(status)),
    ({ providerId }) => providerId,
  ),
);

/** From a provider's id to my coming bookings there, earliest first. */
export const useStops = () => stopsOf(useBookings().data ?? NONE);
