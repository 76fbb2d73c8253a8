// The concierge chat: a thread, its messages, and the proposals among them.
import { useMutation, useQuery } from '@tanstack/react-query';
import { byId } from '#core/collections.js';
import { cardPage } from '../lib/cardPage';
import { useUser } from '../stores/session';
import { SEATS_REFRESH_MS } from './availability';
import { create } from './edits';
import { useInViewOptions, usePollingOptions } from './focus';
import { api, path } from './http';
import { queryClient, refresh } from './queryClient';
import { refreshAfterBooking } from './trip';

export const THREAD_KEY = ['thread'];
export const MESSAGES_KEY = ['messages'];

export const useOwnThread = () =>
  useQuery({ queryKey: THREAD_KEY, queryFn: () => api.post('/threads'), ...useInViewOptions() });

const keyOf = (threadId) => [...MESSAGES_KEY, threadId];
const heldIn = (threadId) => queryClient.getQueryData(keyOf(threadId)) ?? [];
const isOpenProposal = ({ proposalState }) => proposalState === 'open';
const read = async (threadId, params) =>
  (await api.get(path`/threads/${threadId}/messages`, params)).messages;

/** Only the unbroken run that ends with the latest, since more than a page may have come at once. */
function merged(held, fetched) {
  const all = [...byId([...held, ...fetched]).values()].sort((a, b) => a.position - b.position);
  return all.filter(({ position }, at) => position === all.at(-1).position - (all.length - 1 - at));
}

async function readNew(threadId) {
  const held = heldIn(threadId);
  const fetched = await read(threadId, {
    after: held.at(-1)?.position,
    proposalsFrom: held.find(isOpenProposal)?.position,
  });
  return merged(heldIn(threadId), fetched);
}

/** A query of a thread's latest messages, oldest first. */
export function useMessages({ id, travellerId }) {
  const atDesk = usePollingOptions();
  const isMine = useUser()?.id === travellerId;
  return useQuery({
    queryKey: keyOf(id),
    queryFn: () => readNew(id),
    ...atDesk,
    ...(isMine && { refetchInterval: ({ state }) => state.data?.some(isOpenProposal) && SEATS_REFRESH_MS }),
  });
}

/** Adds the page before the messages that are held. */
export const useEarlierMessages = (threadId) =>
  useMutation({
    async mutationFn() {
      const earlier = await read(threadId, { before: heldIn(threadId)[0].position });
      queryClient.setQueryData(keyOf(threadId), (held) => held && merged(held, earlier));
    },
  });

/** Takes a message or a proposal. */
export const useSendMessage = (threadId, { onSuccess }) =>
  useMutation({
    mutationFn: (message) => create(path`/threads/${threadId}/messages`, message),
    onSuccess,
    onSettled: () => refresh(MESSAGES_KEY),
  });

/** Takes 'accept' or 'decline'. */
export const useAnswerProposal = (id, paymentMethodId) =>
  useMutation({
    // A change of key clears the last card's refusal.
    mutationKey: ['proposal', id, paymentMethodId],
    mutationFn: (action) =>
      api.post(path`/messages/${id}/${action}`, { paymentMethodId, returnPath: cardPage.returnPath }),
    onSettled: () => Promise.all([refresh(MESSAGES_KEY), refreshAfterBooking()]),
  });

export const useWithdrawProposal = (id, { onError }) =>
  useMutation({
    mutationFn: () => api.post(path`/messages/${id}/withdraw`),
    onError,
    onSettled: () => refresh(MESSAGES_KEY),
  });
