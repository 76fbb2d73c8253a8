import { Screen } from '../../components/ui';

export default [
  { name: 'Offering', path: 'offerings/:id', title: 'booking:titles.offering', screen: Screen },
  { name: 'Book', path: 'offerings/:id/book', title: 'booking:titles.book', screen: Screen, modal: true },
  {
    name: 'Confirmation',
    path: 'bookings/:id/confirmation',
    title: 'booking:titles.confirmation',
    screen: Screen,
    access: 'user',
  },
  { name: 'Cards', path: 'cards', title: 'booking:titles.cards', screen: Screen, access: 'user' },
];
