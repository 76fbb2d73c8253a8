import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api';
import { useProfileEdit, useTasteProfile } from '../../stores/palate';
import { refreshQueries } from '../../stores/queries';
import { useMyRatings } from '../../stores/ratings';

/** The strongest suggestion, or the whole profile on offer, with the edits that take and reverse it. */
function offerOf({ suggestions, styles }, profile) {
  const isWhole = Boolean(styles);
  const changes = isWhole ? suggestions : suggestions.slice(0, 1);
  // Until it is fetched again, an answer may be about a profile that has since changed.
  if (!changes.length || changes.some(({ attribute, from }) => from !== (profile?.[attribute] ?? null)))
    return null;
  const levels = (end) => Object.fromEntries(changes.map((change) => [change.attribute, change[end]]));
  return {
    isWhole,
    changes,
    edit: { ...levels('to'), ...(isWhole && { styles }) },
    reversal: { ...levels('from'), ...(isWhole && { styles: profile?.styles ?? [] }) },
  };
}

async function dismissOffer({ changes }) {
  await api.post('/taste-profile/dismissals', { attributes: changes.map(({ attribute }) => attribute) });
  await refreshQueries('suggestions');
}

/** What my ratings suggest (`offer`), or what I just accepted and may still undo (`taken`). */
export function useSuggestion() {
  const profile = useTasteProfile().data;
  const ratings = useMyRatings();
  const { data } = useQuery({
    queryKey: ['suggestions'],
    queryFn: () => api.get('/taste-profile/suggestions'),
    enabled: ratings.length > 0,
  });
  const { mutateAsync: editProfile } = useProfileEdit();
  const [accepted, setAccepted] = useState(null);

  const offer = data && profile !== undefined ? offerOf(data, profile) : null;
  // Once the level has been changed some other way, there is nothing left to undo.
  const taken = accepted?.changes.every(({ attribute, to }) => profile?.[attribute] === to) ? accepted : null;
  const actions = {
    accept() {
      setAccepted(offer);
      return editProfile(offer.edit);
    },
    dismiss: () => dismissOffer(offer),
    // Dismissed first, or the same suggestion would come straight back.
    async undo() {
      await dismissOffer(taken);
      await editProfile(taken.reversal);
      setAccepted(null);
    },
  };
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: (action) => actions[action]() });

  return {
    offer,
    taken,
    act: mutate,
    pending: isPending ? variables : null,
    error,
    close: () => setAccepted(null),
  };
}
