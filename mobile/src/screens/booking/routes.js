import { BookScreen } from './BookScreen';
import { CardReturnScreen } from './CardReturnScreen';
import { CardsScreen } from './CardsScreen';
import { ConfirmationScreen } from './ConfirmationScreen';
import { OfferingScreen } from './OfferingScreen';

export default [
  { name: 'Offering', path: 'offerings/:id', title: 'booking:titles.offering', screen: OfferingScreen },
  { name: 'Book', path: 'offerings/:id/book', title: 'booking:titles.book', screen: BookScreen, modal: true },
  {
    name: 'Confirmation',
    path: 'bookings/:id/confirmation',
    title: 'booking:titles.confirmation',
    screen: ConfirmationScreen,
    access: 'user',
  },
  { name: 'Cards', path: 'cards', title: 'booking:titles.cards', screen: CardsScreen, access: 'user' },
  { name: 'CardReturn', path: 'cards/return', title: 'booking:titles.cards', screen: CardReturnScreen },
];
