import { useQuery } from '@tanstack/react-query';
import { api } from '../../api';
import { personalStore } from '../../stores/device';
import { useUser } from '../../stores/session';

const useLastChosen = personalStore('card', { id: null });

export const useCards = () =>
  useQuery({
    queryKey: ['cards'],
    queryFn: async () => (await api.get('/payment-methods')).paymentMethods,
    enabled: Boolean(useUser()),
  });

/** What a card's strings are filled with. Link gives no number, and has strings of its own. */
export const wordsOf = (card) => ({ ...card, context: card?.last4 ? undefined : card?.brand });

export const chooseCard = (id) => useLastChosen.setState({ id });

/** The id of the card to pay with: the one last chosen on this device, or else the newest. */
export function useChosenCardId() {
  const { id } = useLastChosen();
  const cards = useCards().data ?? [];
  return (cards.find((card) => card.id === id) ?? cards[0])?.id;
}
