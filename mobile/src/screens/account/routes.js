import { Screen } from '../../components/ui';
import { NotFoundScreen } from './NotFoundScreen';

export default [
  {
    name: 'Profile',
    path: 'profile',
    title: 'account:titles.profile',
    screen: Screen,
    tab: 'person-circle',
    access: 'user',
  },
  { name: 'SignIn', path: 'sign-in', title: 'account:titles.signIn', screen: Screen, modal: true },
  { name: 'NotFound', path: '*', title: 'notFound.screen', screen: NotFoundScreen },
];
