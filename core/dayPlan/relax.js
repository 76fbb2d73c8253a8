// When no day fits: the changes of wish to try, the smallest sacrifice first.
import { MAX_TASTINGS } from '../schemas/dayPlan.js';

const WIDEST_HOURS = { from: '09:00', until: '19:00' };

export const REASONS = {
  locked: 'A locked stop is no longer free, or leaves no room for the rest. Unlock it.',
  lunch: 'Lunch does not fit. Change it, or leave it out.',
  maxPrice: 'Too little is free at this price. Raise the budget.',
  hours: 'The stops do not fit in these hours. Start earlier or end later.',
  amenities: 'Too few wineries with these amenities are free. Ask for fewer.',
  stops: 'This many tastings do not fit. Ask for fewer.',
  include: 'A must-see winery has no time that fits, or is already in the trip. Leave it out.',
  exclude: 'Too little is free without the wineries left out. Allow them.',
  partySize: 'Too little has room for this party. Split it, or ask the concierge.',
  several: 'No one change is enough. Relax several wishes.',
  dayFull: 'This day already has that many tastings. Ask for more, or choose another day.',
  noAlternative: 'Nothing else fits between the stops before and after this one.',
  date: 'Too little is free on this date. Choose another.',
};

/** The list without each one of its values, and then without all. */
const shorterLists = (list) => [...list.map((value) => list.filter((other) => other !== value)), []];

const CHANGES = {
  locked: ({ locked }) => shorterLists(locked).map((fewer) => ({ locked: fewer })),
  lunch: ({ lunch }) => [...(lunch === 'table' ? [{ lunch: 'freeHour' }] : []), { lunch: false }],
  maxPrice: ({ maxPrice }) => [...(maxPrice ? [{ maxPrice: 2 * maxPrice }] : []), { maxPrice: null }],
  hours: ({ from, until }) => [
    {
      from: from < WIDEST_HOURS.from ? from : WIDEST_HOURS.from,
      until: until > WIDEST_HOURS.until ? until : WIDEST_HOURS.until,
    },
  ],
  amenities: ({ amenities }) => shorterLists(amenities).map((fewer) => ({ amenities: fewer })),
  stops: ({ stops }) =>
    Array.from({ length: MAX_TASTINGS - 1 }, (_, step) => ({ stops: Math.max(1, stops - step - 1) })),
  include: ({ include }) => shorterLists(include).map((fewer) => ({ include: fewer })),
  exclude: () => [{ exclude: [] }],
  partySize: ({ partySize }) => [{ partySize: Math.ceil(partySize / 2) }, { partySize: 1 }],
};

/** [{ code, change }], where `change` holds the wishes to put in place of the traveler's. */
export function relaxations(wishes) {
  const changes = Object.entries(CHANGES).flatMap(([code, changesOf]) =>
    changesOf(wishes).map((change) => ({ code, change })),
  );
  const seen = new Set([JSON.stringify(wishes)]);
  return changes.filter(({ change }) => {
    const relaxed = JSON.stringify({ ...wishes, ...change });
    return !seen.has(relaxed) && seen.add(relaxed);
  });
}
