import { BookingDetailScreen } from './BookingDetailScreen';
import { BookingsScreen } from './BookingsScreen';
import { FlightScreen } from './FlightScreen';
import { PlanScreen } from './PlanScreen';
import { TripScreen } from './TripScreen';

export default [
  {
    name: 'Trip',
    path: 'trip',
    title: 'trip:titles.trip',
    screen: TripScreen,
    tab: 'calendar',
    access: 'user',
  },
  { name: 'Plan', path: 'plan', title: 'trip:titles.plan', screen: PlanScreen, access: 'user', modal: true },
  {
    name: 'Bookings',
    path: 'bookings',
    title: 'trip:titles.bookings',
    screen: BookingsScreen,
    access: 'user',
  },
  {
    name: 'BookingDetail',
    path: 'bookings/:id',
    title: 'trip:titles.bookingDetail',
    screen: BookingDetailScreen,
    access: 'user',
  },
  { name: 'Flight', path: 'flights/:id', title: 'trip:titles.flight', screen: FlightScreen, access: 'user' },
  {
    name: 'Services',
    path: 'services',
    title: 'trip:titles.services',
    load: () => import('./ServicesScreen'),
  },
];
