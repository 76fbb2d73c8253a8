// Books a day as ordinary bookings. Each line's key is on the device before it is sent, so a repeat, even after a
// restart, finds the first booking. core/dayPlan/order.js has the lines' states.
import i18next from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';
import {
  afterFailure,
  isBookedLine,
  isToDo,
  isUnknown,
  LINE_STATES,
  nextLine,
  settleLine,
} from '#core/dayPlan/order.js';
import { cardPage } from '../lib/cardPage';
import { forgetDay, storedPlan, storedStop } from '../stores/dayDrafts';
import { personalStore } from '../stores/device';
import { fetchChosenCardId, refreshCards } from './cards';
import { refreshCatalog } from './catalog';
import { newKey } from './edits';
import { api } from './http';
import { refreshAfterBooking } from './trip';

const line = z.looseObject({ key: z.string(), stop: storedStop, state: z.enum(LINE_STATES) });
const wishes = z.looseObject({ date: z.string(), partySize: z.int() });

/** The last day that was confirmed, as { wishes, plan, lines }, or null. */
export const useDayOrder = personalStore('dayOrder', {
  order: z.object({ wishes, plan: storedPlan, lines: line.array() }).nullable().catch(null),
});

export const useIsSendingDay = create(() => false);

const currentLines = () => useDayOrder.getState().order?.lines ?? [];

/** Gives whether the device has kept it. */
async function setOrder(order) {
  try {
    await useDayOrder.setState({ order });
    return true;
  } catch {
    return false;
  }
}

function setLines(lines) {
  const { order } = useDayOrder.getState();
  // The itinerary takes over from the draft.
  if (order && lines.some(isBookedLine) && !lines.some(isToDo)) forgetDay(order.wishes.date);
  return setOrder(order && { ...order, lines });
}

const changeLine = (key, changes) =>
  setLines(currentLines().map((other) => (other.key === key ? { ...other, ...changes } : other)));
const lineFor = (stop) => ({ key: newKey(), stop, state: 'waiting' });

/** Brings the lines up to date with { bookings, payments }. */
export function settleOrder(account) {
  const before = currentLines();
  const after = before.map((other) => settleLine(other, account));
  if (after.some((other, index) => other !== before[index])) setLines(after);
}

// A missing card and a missing slot share one code.
async function nameMissingCard(error, paymentMethodId) {
  if (error.code !== 'not_found' || !paymentMethodId) return error;
  const { paymentMethods } = await api.get('/payment-methods').catch(() => ({ paymentMethods: [] }));
  if (paymentMethods.some(({ id }) => id === paymentMethodId)) return error;
  refreshCards();
  return { code: 'card_gone', message: error.message };
}

/** Gives the line's new state. */
async function sendLine(before, paymentMethodId) {
  const { key, stop } = before;
  const { partySize } = useDayOrder.getState().order.wishes;
  if (!(await changeLine(key, { state: 'sent', paymentMethodId, failure: undefined }))) {
    await changeLine(key, before);
    throw new Error(i18next.t('day:order.notKept'));
  }
  const order = { slotId: stop.slotId, partySize, paymentMethodId, expectedAmount: stop.amount };
  const changes = await api
    .post('/bookings', { ...order, returnPath: cardPage.returnPath }, { headers: { 'Idempotency-Key': key } })
    .then(
      ({ booking }) => ({ state: 'booked', bookingId: booking.id }),
      async (error) => afterFailure(before, await nameMissingCard(error, paymentMethodId)),
    );
  if (changes.failure?.code === 'price_changed') refreshCatalog();
  await changeLine(key, changes);
  return changes.state;
}

/** Sends what is left, going on past a lost stop but no other failure. It rejects only if it could not begin a line. */
export async function sendOrder(cardId) {
  if (useIsSendingDay.getState()) return;
  useIsSendingDay.setState(true);
  try {
    const paymentMethodId = cardId ?? (await fetchChosenCardId());
    // Another tab or device may have booked a stop since this one last looked.
    settleOrder({ bookings: (await api.get('/bookings')).bookings, payments: [] });
    for (let next; (next = nextLine(currentLines()));)
      if (isToDo({ state: await sendLine(next, paymentMethodId) })) break;
  } finally {
    await refreshAfterBooking();
    useIsSendingDay.setState(false);
  }
}

/** Forgets the order, unless a line's outcome is still unknown: new keys could then book it twice. */
export function closeOrder() {
  if (!useIsSendingDay.getState() && !currentLines().some(isUnknown)) setOrder(null);
}

export function openOrder({ wishes, plan }, stops) {
  if (!useDayOrder.getState().order) setOrder({ wishes, plan, lines: stops.map(lineFor) });
}

/** Puts `stop` in a lost line's place, to be sent next. */
export const replaceLine = (key, stop) =>
  setLines(currentLines().map((other) => (other.key === key ? lineFor(stop) : other)));
