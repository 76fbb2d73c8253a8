// The day in view, and everything that can be done to it.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changedFields } from '#core/collections.js';
import { countTastings, isSameDay, isTasting, keeping, slotsOf } from '#core/dayPlan/draft.js';
import { MAX_TASTINGS } from '#core/schemas/dayPlan.js';
import { minutesOnRoad } from '../../components/day/wording';
import { toast } from '../../components/ui';
import { useAskPlanner, useCheckedPlan, useDayPlans, useTasters } from '../../data/dayPlans';
import { formatDate } from '../../lib/format';
import { changeWishes, forgetDay, keepDay, showDate, useDayDrafts } from '../../stores/dayDrafts';
import { useDraft } from './useDraft';

const MAX_OPTIONS = 3;
const NONE = [];

/** The draft, with its kept plan as the server now gives it. `request` is undefined until it can be sent. */
export function useCheckedDraft() {
  const draft = useDraft();
  const tasters = useTasters();
  const request = draft.ready && tasters ? { ...draft.wishes, ...tasters } : undefined;
  const check = useCheckedPlan(request, draft.plan);
  const { date } = draft.wishes;
  const isBooked = check.data?.isBooked;
  useEffect(() => void (isBooked && forgetDay(date)), [isBooked, date]);
  return {
    ...draft,
    request,
    plan: draft.plan && (check.data?.plan ?? draft.plan),
    gone: check.data?.gone ?? NONE,
    isChecking: check.isLoading,
  };
}

export function useDay() {
  const { t } = useTranslation('day');
  const draft = useCheckedDraft();
  const { wishes, locked, items, gone, plan: kept } = draft;
  const { date } = wishes;
  const request = draft.request && { ...draft.request, exclude: draft.exclude };
  const ideas = useDayPlans(request && { ...request, locked }, { keepLast: Boolean(kept) });
  const planner = useAskPlanner();
  // Why the last edit gave no day, as the planner's answer with a `retry` that takes relaxed wishes.
  const [refusal, setRefusal] = useState(null);

  const suggested = ideas.data?.plans ?? NONE;
  const plan = kept ?? suggested[0];
  const isOwn = Boolean(kept) && !suggested.some((idea) => isSameDay(idea, kept));
  const tastings = plan ? countTastings(plan, items, date) : 0;

  function keep(next = plan, { changes, locks = locked } = {}) {
    setRefusal(null);
    const stillLocked = locks.filter((slotId) => slotsOf(next).includes(slotId));
    keepDay({ date, wishes: { ...wishes, ...changes }, plan: next, locked: stillLocked });
  }

  function withUndo(message, action) {
    const before = useDayDrafts.getState();
    const undo = () => useDayDrafts.setState({ date: before.date, days: before.days });
    action();
    toast(message, { action: { title: t('undo'), onPress: undo } });
  }

  const keepWithUndo = (message, next, options) => withUndo(message, () => keep(next, options));

  /** Tries rounds of changes to the request. Gives the answer with least driving in the first round that has a day. */
  async function firstThatFits(rounds) {
    let answers;
    for (const round of rounds.filter(({ length }) => length)) {
      answers = await planner.mutateAsync(round.map((changes) => ({ ...request, ...changes })));
      const fitting = answers.filter(({ plans }) => plans.length);
      if (fitting.length)
        return fitting.sort((a, b) => minutesOnRoad(a.plans[0]) - minutesOnRoad(b.plans[0]))[0];
    }
    return answers[0];
  }

  const edit = (rounds, { onPlan, retry }) =>
    firstThatFits(rounds).then(
      (answer) => (answer.plans.length ? onPlan(answer.plans[0]) : setRefusal({ ...answer, retry })),
      (error) => toast(error.message, { tone: 'danger' }),
    );

  const drop = (stop) =>
    edit([[keeping(plan, stop)]], {
      onPlan: (next) =>
        keepWithUndo(t('edit.dropped', { place: stop.place ?? t('stop.freeHour') }), next, {
          changes: isTasting(stop) ? { stops: Math.min(MAX_TASTINGS, tastings - 1) } : { lunch: false },
        }),
    });

  /** Between the stops of a kept day, or else in an unlocked one's place, or else in a new day around the locked ones. */
  function add(winery, { locked: locks = locked, ...relaxed } = {}) {
    const common = {
      ...relaxed,
      include: [winery.id],
      exclude: draft.exclude.filter((id) => id !== winery.id),
    };
    const unlocked = kept?.timeline.filter((stop) => isTasting(stop) && !locks.includes(stop.slotId)) ?? [];
    const rounds = [
      kept && tastings < MAX_TASTINGS ? [keeping(kept)] : [],
      unlocked.map((stop) => keeping(kept, stop)),
      [{ locked: locks }],
    ].map((round) => round.map((changes) => ({ ...changes, ...common })));
    return edit(rounds, {
      retry: (changes) => add(winery, { locked: locks, ...relaxed, ...changes }),
      onPlan(next) {
        const added = next.stops.filter(({ providerId }) => providerId === winery.id);
        const lost = kept?.stops.filter(({ slotId }) => !slotsOf(next).includes(slotId)) ?? [];
        const context = added.length
          ? [undefined, 'swapped', 'rearranged'][Math.min(lost.length, 2)]
          : 'booked';
        keepWithUndo(t('edit.added', { place: winery.name, other: lost[0]?.place, context }), next, {
          changes: { ...relaxed, stops: Math.min(MAX_TASTINGS, countTastings(next, items, date)) },
          locks: [...locks, ...slotsOf({ stops: added })],
        });
      },
    });
  }

  /** Replaces the stops that have gone and keeps the rest, or failing that starts again. */
  function mend() {
    const stillFree = (slotIds) => slotIds.filter((slotId) => !gone.includes(slotId));
    const rounds = [slotsOf(plan), locked].map((slotIds) => [{ locked: stillFree(slotIds) }]);
    return edit(rounds, {
      onPlan: (next) => keepWithUndo(t('edit.mended'), next),
      retry: (changes) => relax({ locked: stillFree(locked), ...changes }),
    });
  }

  function change({ date: newDate = date, ...others }) {
    setRefusal(null);
    const changes = changedFields(draft.wishesOn(newDate), others);
    showDate(newDate);
    if (Object.keys(changes).length) changeWishes(newDate, changes);
  }

  /** Takes the planner's `relax`. */
  function relax({ locked: locks, exclude, ...changes }) {
    if (locks) keepDay({ date, wishes, plan: null, locked: locks });
    change(changes);
  }

  return {
    ...draft,
    request,
    ideas,
    plan,
    tastings,
    refusal,
    isOwn,
    isKept: Boolean(kept),
    options: (isOwn ? [kept, ...suggested] : suggested).slice(0, MAX_OPTIONS),
    isEditing: planner.isPending,
    keep: () => keep(),
    choose: (idea) => (isOwn ? keepWithUndo(t('edit.chosen'), idea) : keep(idea)),
    swap: (stop, other) =>
      keepWithUndo(t('edit.swapped', { place: other.stop.place ?? t('stop.freeHour') }), other.plan, {
        changes: isTasting(stop) ? {} : { lunch: true },
      }),
    toggleLock: ({ slotId }) =>
      keep(plan, {
        locks: locked.includes(slotId) ? locked.filter((id) => id !== slotId) : [...locked, slotId],
      }),
    dismissRefusal: () => setRefusal(null),
    discard: () => withUndo(t('edit.discarded', { day: formatDate(date) }), () => forgetDay(date)),
    drop,
    add,
    mend,
    change,
    relax,
  };
}
