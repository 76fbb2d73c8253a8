// Gathers what the planner needs to know, and runs it in slices between other requests.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { planDays } from '#core/dayPlan/planDays.js';
import { listSavedWineries } from './accounts/savedWineries.js';
import { invalidInput } from './errors.js';
import { listItinerary } from './itinerary/itinerary.js';
import { readTaster } from './recommendations/taster.js';
import { freeSlots } from './slots/day.js';

const MAX_SLICE_MS = 5;

function pauseWhenDue() {
  let sliceBegan = performance.now();
  return async () => {
    if (performance.now() - sliceBegan < MAX_SLICE_MS) return;
    await nextTurn();
    sliceBegan = performance.now();
  };
}

async function peopleOf({ db }, user, { palates, withMe }) {
  const others = palates.map(({ id, name, ...profile }, index) => ({
    id: id ?? String(index),
    name,
    profile,
  }));
  if (!user || (others.length && !withMe)) return others;
  return [{ id: 'me', ...(await readTaster(db, user)) }, ...others];
}

export async function planDaysFor(context, user, wishes) {
  const catalog = context.catalog.current;
  const { date, include, prefer } = wishes;
  const unknown = include.find((id) => catalog.providerById.get(id)?.type !== 'winery');
  if (unknown) throw invalidInput('include', `names a winery that is not listed: ${unknown}`);

  const [tastings, tables, people, items, saved] = await Promise.all([
    freeSlots(context, catalog, { date }),
    freeSlots(context, catalog, { date, providerType: 'dining' }),
    peopleOf(context, user, wishes),
    user ? listItinerary(context, user.id) : [],
    user ? listSavedWineries(context.db, user.id) : [],
  ]);
  const { tallies } = context.crowd.current;
  return planDays(
    { catalog, slots: tastings.concat(tables), people, items, tallies, now: context.now() },
    { ...wishes, prefer: [...prefer, ...saved] },
    { pause: pauseWhenDue() },
  );
}
