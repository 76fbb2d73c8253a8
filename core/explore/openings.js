// An opening is { offeringId, start, room }: a time, and the largest party that it takes.
import { seatsLeft } from '../booking/schedule.js';
import { groupBy } from '../collections.js';

/**
 * From slots in order of time, each offering's first free one, and any later one with more room than all
 * before it. That is enough to find the first time for a party of any size without asking again.
 */
export function openingsOf(slots, catalog) {
  const maxRoom = new Map();
  const openings = [];
  for (const slot of slots) {
    const { offeringId, start } = slot;
    const room = Math.min(seatsLeft(slot), catalog.offeringById.get(offeringId).maxParty);
    if (room <= (maxRoom.get(offeringId) ?? 0)) continue;
    maxRoom.set(offeringId, room);
    openings.push({ offeringId, start, room });
  }
  return openings;
}

/** Each winery's openings, with their offerings. Those that this copy of the catalog lacks are left out. */
export const openingsByWinery = (openings, catalog) =>
  groupBy(
    openings
      .map(({ offeringId, start, room }) => {
        const offering = catalog.offeringById.get(offeringId);
        return { offeringId, start, room, offering, tastingType: offering?.tastingType };
      })
      .filter(({ offering }) => offering),
    ({ offering }) => offering.providerId,
  );

const isOfType = ({ tastingType }, types) => !types?.length || types.includes(tastingType);

/** The first of a winery's openings where one offering has both the tasting type and room for the party. */
export const firstOpening = (openings, { tastingType, partySize = 1 }) =>
  openings?.find((opening) => opening.room >= partySize && isOfType(opening, tastingType));

/** The offerings that could take the party on some day. */
export const fittingOfferings = (offerings, { tastingType, partySize = 1 }) =>
  offerings.filter((offering) => offering.maxParty >= partySize && isOfType(offering, tastingType));
