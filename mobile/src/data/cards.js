import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { cardPage } from '../lib/cardPage';
import { personalStore } from '../stores/device';
import { useUser } from '../stores/session';
import { create, remove } from './edits';
import { api, path } from './http';
import { queryClient, refresh, retryDelaySince } from './queryClient';

const CARDS_KEY = ['cards'];

const useLastChosen = personalStore('card', { id: z.string().nullable().catch(null) });

const CARDS_QUERY = {
  queryKey: CARDS_KEY,
  queryFn: async () => (await api.get('/payment-methods')).paymentMethods,
};

export const useCards = () => useQuery({ ...CARDS_QUERY, enabled: Boolean(useUser()) });

export const refreshCards = () => refresh(CARDS_KEY);

export const chooseCard = (id) => useLastChosen.setState({ id });

const chosenIdAmong = (cards, { id }) => (cards.find((card) => card.id === id) ?? cards[0])?.id;

/** The id of the card to pay with: the one last chosen on this device, or else the newest. */
export const useChosenCardId = () => chosenIdAmong(useCards().data ?? [], useLastChosen());

/** The same, once the cards have arrived. */
export const fetchChosenCardId = async () =>
  chosenIdAmong(await queryClient.ensureQueryData(CARDS_QUERY), useLastChosen.getState());

async function saveCard(source, onSaved) {
  const { paymentMethod } = await create('/payment-methods', source);
  chooseCard(paymentMethod.id);
  await refreshCards();
  onSaved();
  return paymentMethod;
}

/** Takes 'approved' or 'declined'. */
export const useAddDemoCard = (onSaved) =>
  useMutation({ mutationFn: (demoCard) => saveCard({ demoCard }, onSaved) });

/** Gives { setupId, url } for the processor's card page. */
export const useStartCardSetup = () =>
  useMutation({ mutationFn: () => api.post('/payment-methods/setup', { returnPath: cardPage.returnPath }) });

/** Tries to save a setup's card until its page is finished, failing meanwhile with 'setup_unfinished'. */
export function useFinishCardSetup(setupId, onSaved) {
  const [openedAt] = useState(Date.now);
  return useQuery({
    queryKey: ['card-setup', setupId],
    queryFn: () => saveCard({ setupId }, onSaved),
    refetchInterval: () => retryDelaySince(openedAt),
  });
}

export const useRemoveCard = ({ onSuccess }) =>
  useMutation({
    mutationFn: (id) => remove(path`/payment-methods/${id}`),
    onSuccess,
    onSettled: refreshCards,
  });
