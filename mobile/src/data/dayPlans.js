// Day plans, which the server makes because it alone knows the free seats.
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { seatsLeft } from '#core/booking/schedule.js';
import { keeping, slotsOf } from '#core/dayPlan/draft.js';
import { driverOfferings } from '#core/dayPlan/order.js';
import { useUser } from '../stores/session';
import { useParty } from './companions';
import { api } from './http';
import { useTasteProfile } from './palate';
import { useSavedWineryIds } from './savedWineries';
import { useItinerary } from './trip';

const askPlanner = (request) => api.post('/day-plans', request);

/** The part of a request that says who is tasting, or undefined until that is known. */
export function useTasters() {
  const user = useUser();
  const { data: profile, isLoading } = useTasteProfile();
  const companions = useParty().map(({ id, name, profile }) => ({ ...profile, id, name }));
  const prefer = useSavedWineryIds();
  if (isLoading) return undefined;
  return user
    ? { palates: companions, withMe: true, prefer }
    : { palates: [...(profile ? [{ ...profile, id: 'me' }] : []), ...companions], prefer };
}

/** Asks again on each return to the screen, and when the itinerary or the palate that the server reads has changed. */
function usePlannerQuery(name, request, queryFn, options) {
  const focused = useIsFocused();
  const items = useItinerary().data?.map(({ id, status, startsAt }) => [id, status, startsAt]);
  const profile = useTasteProfile().data;
  return useQuery({
    queryKey: ['day-plans', name, request, items, profile],
    queryFn,
    enabled: Boolean(request) && focused,
    staleTime: 0,
    gcTime: 0,
    ...options,
  });
}

/** The planner's answer to a request, if there is one. With `keepLast`, the last answer stands in meanwhile. */
export const useDayPlans = (request, { keepLast } = {}) =>
  usePlannerQuery('ideas', request, () => askPlanner(request), {
    placeholderData: keepLast ? (last) => last : undefined,
  });

/** Takes a list of requests, and gives their answers. */
export const useAskPlanner = () =>
  useMutation({ mutationFn: (requests) => Promise.all(requests.map(askPlanner)) });

const slotsOn = (offeringId, date) =>
  api.get('/slots', { offeringId, date }).then(
    ({ slots }) => slots,
    (error) => (error.code === 'not_found' ? [] : Promise.reject(error)),
  );

async function checkPlan(request, plan) {
  const { plans, reasonCode, relax } = await askPlanner(request);
  if (plans.length || reasonCode === 'dayFull') return { plan: plans[0], isBooked: !plans.length, gone: [] };
  const slots = await Promise.all(plan.stops.map(({ offeringId }) => slotsOn(offeringId, request.date)));
  const free = slots.flat().flatMap((slot) => (seatsLeft(slot) >= request.partySize ? slot.id : []));
  const notIn = (list) => slotsOf(plan).filter((slotId) => !list.includes(slotId));
  // With every seat still free, a stop clashes with the itinerary or can no longer be reached.
  return { gone: notIn(free).length ? notIn(free) : notIn(relax?.locked ?? []) };
}

/** A kept plan as it now stands: { plan } with today's prices, or `isBooked`, or the slots that have `gone`. */
export function useCheckedPlan(wishes, plan) {
  const request = wishes && plan && { ...wishes, ...keeping(plan) };
  return usePlannerQuery('check', request, () => checkPlan(request, plan));
}

/** The slots, on a date, of every driver who could take the party. */
export function useDriverSlots(catalog, { date, partySize }) {
  const ids = driverOfferings(catalog, partySize).map(({ id }) => id);
  return useQuery({
    queryKey: ['drivers', date, ids],
    queryFn: async () => (await Promise.all(ids.map((id) => slotsOn(id, date)))).flat(),
    staleTime: 0,
    gcTime: 0,
  });
}
