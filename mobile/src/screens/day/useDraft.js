import { dayToPlan, usualWishes, wineriesOfOtherDays } from '#core/dayPlan/draft.js';
import { useParty } from '../../data/companions';
import { useItinerary } from '../../data/trip';
import { serverNow } from '../../lib/clock';
import { useToday } from '../../lib/useToday';
import { useDayDrafts } from '../../stores/dayDrafts';
import { useUser } from '../../stores/session';

const NONE = [];

/** The day being planned: its wishes, with the trip's defaults filled in, and its `plan` if one is kept. */
export function useDraft() {
  const today = useToday();
  const user = useUser();
  const drafts = useDayDrafts();
  const itinerary = useItinerary();
  const tasters = useParty().length + 1;
  const items = (user && itinerary.data) || NONE;
  const now = serverNow();

  const days = drafts.days.filter((day) => day.date >= today);
  const keptDates = days.flatMap((day) => (day.plan ? day.date : [])).sort();
  const date = drafts.date >= today ? drafts.date : (keptDates[0] ?? dayToPlan(items, now));
  const dayOn = (when) => days.find((other) => other.date === when);
  const wishesOn = (when) => ({
    ...usualWishes(when, { items, now, tasters, carried: drafts.wishes }),
    ...dayOn(when)?.wishes,
    date: when,
  });
  const day = dayOn(date);
  return {
    ready: drafts.hydrated && !itinerary.isLoading,
    today,
    items,
    wishes: wishesOn(date),
    wishesOn,
    plan: day?.plan ?? null,
    locked: day?.locked ?? NONE,
    exclude: wineriesOfOtherDays(days, date),
    keptDates,
    hasPassed: drafts.days.length > days.length || (Boolean(drafts.date) && drafts.date < today),
  };
}
