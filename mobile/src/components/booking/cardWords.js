/** What a card's strings are filled with. Link gives no number, and has strings of its own. */
export const wordsOf = (card) => ({ ...card, context: card?.last4 ? undefined : card?.brand });
