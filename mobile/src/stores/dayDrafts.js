// The days being planned. A day is kept once the traveler has done something with it; until then it is only an idea.
import { z } from 'zod';
import { dayWishes } from '#core/schemas/dayPlan.js';
import { isoDate } from '#core/schemas/common.js';
import { personalStore, storedList } from './device';

const { partySize, stops, from, until, maxPrice, amenities, lunch } = dayWishes.shape;
const instant = z.iso.datetime();

const wishes = z
  .object({
    ...Object.fromEntries(
      Object.entries({ stops, from, until, maxPrice, amenities, lunch }).map(([name, field]) => [
        name,
        field.unwrap(),
      ]),
    ),
    partySize,
    start: z.object({ name: z.string(), lat: z.number(), lng: z.number() }),
  })
  .partial();

export const storedStop = z.looseObject({ kind: z.string(), start: instant, end: instant, amount: z.int() });
export const storedPlan = z.looseObject({ stops: storedStop.array(), timeline: storedStop.array().min(1) });

/** `wishes` were changed on some day, and carry over to others. A day has its own too, and no `plan` while they change. */
export const useDayDrafts = personalStore('dayDrafts', {
  date: isoDate.nullable().catch(null),
  wishes: wishes.catch({}),
  days: storedList(
    z.object({ date: isoDate, wishes, plan: storedPlan.nullable(), locked: z.array(z.string()) }),
  ),
});

const without = (days, date) => days.filter((day) => day.date !== date);

export const showDate = (date) => useDayDrafts.setState({ date });

export const keepDay = (day) =>
  useDayDrafts.setState(({ days }) => ({ date: day.date, days: [...without(days, day.date), day] }));

/** New wishes call for new ideas, around whatever is locked. */
export const changeWishes = (date, changes) =>
  useDayDrafts.setState(({ wishes: carried, days }) => {
    const { wishes: own, locked = [] } = days.find((day) => day.date === date) ?? {};
    return {
      wishes: { ...carried, ...changes },
      days: [...without(days, date), { date, wishes: { ...own, ...changes }, plan: null, locked }],
    };
  });

export const forgetDay = (date) =>
  useDayDrafts.setState((drafts) => ({
    date: drafts.date === date ? null : drafts.date,
    days: without(drafts.days, date),
  }));

export const forgetDaysBefore = (today) =>
  useDayDrafts.setState(({ date, days }) => ({
    date: date >= today ? date : null,
    days: days.filter((day) => day.date >= today),
  }));
