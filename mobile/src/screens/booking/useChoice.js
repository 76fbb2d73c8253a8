// The day, time and party being chosen for an offering, by a traveler or by a concierge on their behalf.
import { useState } from 'react';
import { firstFullNight } from '#core/booking/capacity.js';
import { seatsLeft } from '#core/booking/schedule.js';
import { isStay, seatsNeeded, totalOf } from '#core/booking/terms.js';
import { firstDayOf, partyOf } from '#core/trip/planning.js';
import { valleyDate } from '#core/valley/time.js';
import { useNow } from '../../lib/clock';
import { useSlots } from '../../data/availability';
import { useCatalog } from '../../data/catalog';

/** Starts from `wanted` ({ date?, partySize?, slotId? }), and for the rest from the itinerary's `items`. */
export function useChoice(offering, items, wanted = {}) {
  const now = useNow();
  const provider = useCatalog()?.providerById.get(offering.providerId);
  const today = valleyDate(now);
  const [chosen, setChosen] = useState({ slotId: wanted.slotId, nights: isStay(offering) ? 1 : undefined });

  const group = chosen.group ?? wanted.partySize ?? partyOf(items, now);
  const partySize = Math.min(chosen.partySize ?? group, offering.maxParty);
  const hasRoom = (slot) => seatsLeft(slot) >= seatsNeeded(offering, partySize);
  const openDays = (useSlots(offering.id).data ?? [])
    .filter(hasRoom)
    .map((slot) => valleyDate(Date.parse(slot.start)));

  const date = [chosen.date, wanted.date, firstDayOf(items, now), openDays[0], today].find(
    (day) => day >= today,
  );
  const slots = useSlots(offering.id, date);
  // A day's only time is taken as chosen, but not on an untouched form, where a second tap on Book would pay for it.
  const onlySlot = chosen.date && slots.data?.length === 1 ? slots.data[0] : undefined;
  const slotId = chosen.slotId ?? onlySlot?.id;
  const { nights } = chosen;
  const staySlots = useSlots(offering.id, date, nights > 1 ? nights : undefined).data;
  const fullNight = nights > 1 && staySlots ? firstFullNight(staySlots, date, nights) : undefined;

  return {
    offering,
    provider,
    items,
    now,
    group,
    partySize,
    nights,
    date,
    slots,
    hasRoom,
    slotId,
    /** A later night of the stay that has no room. The first night's lack shows in its times. */
    fullNight: fullNight === date ? undefined : fullNight,
    slot: slots.data?.find((slot) => slot.id === slotId && hasRoom(slot)),
    nextOpenDay: openDays.find((day) => day > date),
    total: totalOf(offering, { partySize, nights }),
    /** Any change also fixes the suggested defaults, so that nothing moves when the itinerary loads. */
    change: (changes) => setChosen({ ...chosen, group, partySize, date, ...changes }),
  };
}
