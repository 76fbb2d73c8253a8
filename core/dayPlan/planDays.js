// The day planner: from wishes and free slots to the few best days. docs/day-plans.md tells how it chooses.
import { changedFields, chunks, groupBy, memoize } from '../collections.js';
import { NO_TALLIES, pool, smoothingAmong } from '../recommend/figures.js';
import { createMatcher } from '../taste/matcher.js';
import { createMatches } from '../taste/matches.js';
import { winesPoured } from '../wine/tastings.js';
import { describeDay } from './describe.js';
import { outlineDay } from './needs.js';
import { REASONS, relaxations } from './relax.js';
import { bestDay } from './search.js';

const MAX_PLANS = 3;
const MAX_ALTERNATIVES = 6;
// The search is exact among this many of the most promising stops that start in each hour.
const MAX_CHOICES_AN_HOUR = 30;
const TASTINGS_BETWEEN_PAUSES = 100;

/** Without a palate, a tasting is scored by the crowd's stars, and by whether it pours a preferred style. */
function crowdScoring(catalog, tallies, people) {
  const smoothed = smoothingAmong(tallies);
  const styles = people.flatMap(({ profile }) => profile?.styles ?? []);
  return memoize((offering) => {
    const { wines } = winesPoured(catalog, offering);
    const stars = smoothed(pool(wines.map(({ id }) => tallies.get(id))));
    return wines.length ? stars + Number(wines.some(({ style }) => styles.includes(style))) : 0;
  });
}

/** Scores every tasting now, a few at a time, since that is most of the work. */
async function scoreTastings({ catalog, people, tallies = NO_TALLIES }, pause) {
  const tasters = people.map(({ id, name, ...taster }) => ({
    id,
    name,
    matcher: createMatcher(catalog, taster),
  }));
  for (const { matcher } of tasters) {
    catalog.wines.forEach((wine) => matcher.bandedWine(wine));
    await pause();
  }
  const matches = createMatches(catalog, tasters);
  const scoreOf = matches.personalized
    ? (offering) => matches.tastingScore(offering) ?? 0
    : crowdScoring(catalog, tallies, people);
  for (const offerings of chunks(catalog.offerings, TASTINGS_BETWEEN_PAUSES)) {
    offerings.forEach((offering) => scoreOf(offering));
    await pause();
  }
  return { matches, scoreOf };
}

function shortlist({ count, choices }, perHour) {
  const byHour = groupBy(choices, ({ earliest }) => Math.floor(earliest / 60));
  return { count, choices: [...byHour.values()].flatMap((stops) => stops.slice(0, perHour)) };
}

/** The best day, then the best that shares none of its freely chosen places, and so on. */
async function differentDays(outline, limit, { pause, choicesAnHour }) {
  const days = [];
  let open = outline?.open;
  while (open && days.length < limit) {
    await pause();
    const needs = [...outline.needs, open].map((need) => shortlist(need, choicesAnHour));
    const day = bestDay(outline, needs);
    if (!day) break;
    const used = day.points.map(({ stop }) => stop).filter((stop) => open.choices.includes(stop));
    days.push({ ...day, used });
    const isFresh = ({ providerId }) => used.every((stop) => stop.providerId !== providerId);
    open = used.length > 0 && { count: open.count, choices: open.choices.filter(isFresh) };
  }
  return days;
}

const hasSomethingToBook = ({ points }) => points.some(({ stop }) => stop.slot);
const noPlans = (reasonCode, relax = null) => ({ plans: [], reason: REASONS[reasonCode], reasonCode, relax });

async function whyNone(facts, wishes, options) {
  async function helps(change) {
    await options.pause();
    const days = await differentDays(outlineDay(facts, { ...wishes, ...change }), 1, options);
    return days.some(hasSomethingToBook);
  }
  const changes = relaxations(wishes);
  for (const { code, change } of changes) if (await helps(change)) return noPlans(code, change);

  // No one change is enough: make them all, then take back each that is not needed. A party stays together.
  let together = Object.assign(
    {},
    ...changes.filter(({ code }) => code !== 'partySize').map(({ change }) => change),
  );
  if (!(await helps(together))) return noPlans('date');
  for (const wish of Object.keys(together).reverse()) {
    const fewer = { ...together, [wish]: wishes[wish] };
    if (await helps(fewer)) together = fewer;
  }
  return noPlans('several', changedFields(wishes, together));
}

async function alternativesFor(facts, wishes, options) {
  const days = await differentDays(outlineDay(facts, wishes), MAX_ALTERNATIVES, options);
  const alternatives = days.map((day) => {
    const plan = describeDay(facts, wishes, day);
    return { stop: plan.timeline[day.points.findIndex(({ stop }) => stop === day.used[0])], plan };
  });
  const plans = alternatives.slice(0, MAX_PLANS).map(({ plan }) => plan);
  return { ...(plans.length ? { plans } : noPlans('noAlternative')), alternatives };
}

/**
 * Plans a day from `wishes`, as `dayWishes` reads them, and from what is `known`: { catalog, slots, people, items,
 * tallies, now }. `slots` are that date's free tastings and tables, `people` are as `createMatches` takes them, and
 * `items` are the traveler's itinerary. It awaits `pause` between steps, so that a server can do other work.
 */
export async function planDays(
  known,
  wishes,
  { pause = () => {}, choicesAnHour = MAX_CHOICES_AN_HOUR } = {},
) {
  const options = { pause, choicesAnHour };
  const facts = { ...known, ...(await scoreTastings(known, pause)) };
  if (wishes.replace) return alternativesFor(facts, wishes, options);

  const days = await differentDays(outlineDay(facts, wishes), MAX_PLANS, options);
  if (!days.length) return whyNone(facts, wishes, options);
  if (!days.some(hasSomethingToBook)) return noPlans('dayFull');
  await pause();
  return { plans: days.map((day) => describeDay(facts, wishes, day)) };
}
