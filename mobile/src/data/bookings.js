// What a traveler does to a booking. The lists that these change are in trip.js.
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { z } from 'zod';
import { cardPage } from '../lib/cardPage';
import { personalStore, storedList } from '../stores/device';
import { refreshCatalog } from './catalog';
import { create } from './edits';
import { api, path } from './http';
import { refreshAfterBooking, refreshPayments, refreshTrip } from './trip';

/** Takes { order }. A refused try frees the form's key, and a retry of an unsettled one cannot charge twice. */
export function usePlaceBooking() {
  const form = useId();
  return useMutation({
    mutationFn: ({ order }) => create('/bookings', { ...order, returnPath: cardPage.returnPath }, form),
    onSettled(response, error) {
      if (error?.code === 'price_changed') refreshCatalog();
      refreshAfterBooking();
    },
  });
}

/** Fetches the trip again before something is asked about its terms. */
export const useRecheckTrip = () => useMutation({ mutationFn: refreshTrip });

/** Takes the terms that were in view: { expectedStatus, expectedRefund }. */
export const useCancelBooking = (id, { onSuccess }) =>
  useMutation({
    mutationFn: async (seen) => (await api.post(path`/bookings/${id}/cancel`, seen)).booking,
    onSuccess,
    onSettled: refreshAfterBooking,
  });

export const useCancelPayment = (id) =>
  useMutation({ mutationFn: () => api.post(path`/payments/${id}/cancel`), onSettled: refreshPayments });

// A failure refreshes too: the flight may have been moved or called off meanwhile.
export const useCheckIn = (id, { onSuccess }) =>
  useMutation({
    mutationFn: (details) => api.post(path`/balloon/${id}/checkin`, details).then(refreshTrip),
    onSuccess,
    onError: () => void refreshTrip(),
  });

/** The bookings whose prompt to rate this device has answered. */
export const useAnsweredPrompts = personalStore('ratePrompts', { bookingIds: storedList(z.string()) });

export function answerRatePrompt(id) {
  useAnsweredPrompts.setState(({ bookingIds }) => ({ bookingIds: [...bookingIds, id] }));
  // With no signal, only another device might ask again.
  api.post(path`/bookings/${id}/rate-prompt`).catch(() => {});
}
