import { Screen } from '../../components/ui';

export default [
  { name: 'Trip', path: 'trip', title: 'trip:titles.trip', screen: Screen, tab: 'calendar', access: 'user' },
  { name: 'Bookings', path: 'bookings', title: 'trip:titles.bookings', screen: Screen, access: 'user' },
  {
    name: 'BookingDetail',
    path: 'bookings/:id',
    title: 'trip:titles.bookingDetail',
    screen: Screen,
    access: 'user',
  },
  { name: 'Flight', path: 'flights/:id', title: 'trip:titles.flight', screen: Screen, access: 'user' },
  { name: 'Services', path: 'services', title: 'trip:titles.services', screen: Screen },
];
