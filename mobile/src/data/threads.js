// The concierge chat: a thread, its messages, and the proposals among them.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { cardPage } from '../lib/cardPage';
import { create } from './edits';
import { usePollingOptions } from './focus';
import { api, path } from './http';
import { refresh } from './queryClient';
import { refreshAfterBooking } from './trip';

const MESSAGES_KEY = ['messages'];
const UNREAD_POLL_MS = 15_000;

export const useOwnThread = () =>
  useQuery({
    queryKey: ['thread'],
    queryFn: () => api.post('/threads'),
    ...usePollingOptions(UNREAD_POLL_MS),
  });

/** Pages of messages, the latest page first. */
export const useMessages = (threadId) =>
  useInfiniteQuery({
    queryKey: [...MESSAGES_KEY, threadId],
    queryFn: async ({ pageParam }) =>
      (await api.get(path`/threads/${threadId}/messages`, { before: pageParam })).messages,
    initialPageParam: null,
    getNextPageParam: ([oldest]) => (oldest?.position > 1 ? oldest.position : undefined),
    ...usePollingOptions(),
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
