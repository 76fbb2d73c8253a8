import { useEffect, useState } from 'react';
import { likedWines, ratedWinesOf } from '#core/taste/palate.js';
import { useCatalog } from '../../data/catalog';
import { useAnswerSuggestion, useSuggestions, useTasteProfile } from '../../data/palate';
import { useMyRatings, useSavedRatings } from '../../data/ratings';

/** The strongest suggestion, or the whole profile on offer, with the edits that take and reverse it. */
function offerOf({ suggestions, styles }, profile, likedById) {
  const isWhole = Boolean(styles);
  const changes = isWhole ? suggestions : suggestions.slice(0, 1);
  // Until it is fetched again, an answer may be about a profile that has since changed.
  if (!changes.length || changes.some(({ attribute, from }) => from !== (profile?.[attribute] ?? null)))
    return null;
  const levels = (end) => Object.fromEntries(changes.map((change) => [change.attribute, change[end]]));
  return {
    isWhole,
    changes,
    wines: changes[0].wineIds.map((id) => likedById.get(id)),
    edit: { ...levels('to'), ...(isWhole && { styles }) },
    reversal: { ...levels('from'), ...(isWhole && { styles: profile?.styles ?? [] }) },
  };
}

/** What my ratings suggest (`offer`), or what I just accepted and may still undo (`taken`). */
export function useSuggestion() {
  const profile = useTasteProfile().data;
  const catalog = useCatalog();
  const ratings = useMyRatings();
  const { data } = useSuggestions({ enabled: ratings.length > 0 });
  const { mutate, isPending, variables, error } = useAnswerSuggestion();
  const [accepted, setAccepted] = useState(null);

  const liked = catalog && data ? likedWines(ratedWinesOf(catalog, ratings)) : [];
  const likedById = new Map(liked.map((wine) => [wine.id, wine]));
  // A rating that is still on its way may already have taken a wine out of the evidence.
  const isLiked = (id) => likedById.has(id);
  const isCurrent = profile !== undefined && data?.suggestions.every(({ wineIds }) => wineIds.every(isLiked));

  // Or the evidence may have been rated on another device, and not have been fetched here yet.
  const { refetch } = useSavedRatings();
  const isBehind = isCurrent === false && profile !== undefined;
  useEffect(() => {
    if (isBehind) refetch();
  }, [isBehind, data, refetch]);

  const offer = isCurrent ? offerOf(data, profile, likedById) : null;
  // Once the level has been changed some other way, there is nothing left to undo.
  const taken = accepted?.changes.every(({ attribute, to }) => profile?.[attribute] === to) ? accepted : null;

  function act(action) {
    if (action === 'accept') setAccepted(offer);
    mutate({ action, offer: action === 'undo' ? taken : offer });
  }

  return {
    offer,
    taken,
    act,
    pending: isPending ? variables.action : null,
    error,
    close: () => setAccepted(null),
  };
}
