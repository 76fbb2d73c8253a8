import { CARD_RETURN_LINK, cardSetup, newCard } from '#core/schemas/booking.js';
import { idParams } from '#core/schemas/common.js';
import { paymentMethod } from '../responses/account.js';
import { text } from '../responses/common.js';
import { listCards, removeCard, RETURN_TO_APP, saveCard, startCardSetup } from '../lib/payments/cards.js';

export default [
  {
    method: 'get',
    path: '/payment-methods',
    summary: 'My saved cards, newest first',
    access: 'user',
    response: { paymentMethods: paymentMethod.array() },
    handle: async (context, { user }) => ({ paymentMethods: await listCards(context, user.id) }),
  },
  {
    method: 'post',
    path: '/payment-methods/setup',
    summary: "Open the processor's card page, which ends at returnPath or else in the phone app",
    access: 'user',
    body: cardSetup,
    response: { setupId: text, url: text },
    handle: (context, { user, body }) => startCardSetup(context, user, body.returnPath),
  },
  {
    method: 'get',
    path: RETURN_TO_APP,
    summary: 'Sends a phone from the card page back to the app',
    access: 'anyone',
    status: 302,
    handle: (context, { res }) => res.redirect(CARD_RETURN_LINK),
  },
  {
    method: 'post',
    path: '/payment-methods',
    summary: 'Save the card of a finished setup or, in the demo, a demo card',
    access: 'user',
    creates: true,
    body: newCard,
    response: { paymentMethod },
    handle: async (context, { user, body, recordId }) => ({
      paymentMethod: await saveCard(context, user, recordId, body),
    }),
  },
  {
    method: 'delete',
    path: '/payment-methods/:id',
    summary: 'Remove a saved card',
    access: 'user',
    params: idParams,
    handle: (context, { user, params }) => removeCard(context, user.id, params.id),
  },
];
