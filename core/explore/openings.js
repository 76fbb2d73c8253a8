// An opening is { offeringId, start, room }: a time, and the largest party that it takes.
import { seatsLeft } from '../booking/schedule.js';
import { groupBy } from '../collections.js';

/** The slots that have room, in the order given. */
export const openingsOf = (slots, catalog) =>
  slots
    .map((slot) => ({
      offeringId: slot.offeringId,
      start: slot.start,
      room: Math.min(seatsLeft(slot), catalog.offeringById.get(slot.offeringId).maxParty),
    }))
    .filter(({ room }) => room > 0);

export const openingsByOffering = (openings) => groupBy(openings, ({ offeringId }) => offeringId);
