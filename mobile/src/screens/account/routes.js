import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { PasskeyPage } from './PasskeyPage';
import { PasskeysScreen } from './PasskeysScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';

export default [
  {
    name: 'Profile',
    path: 'profile',
    title: 'account:titles.profile',
    screen: ProfileScreen,
    tab: 'person-circle',
    access: 'user',
  },
  { name: 'SignIn', path: 'sign-in', title: 'account:titles.signIn', screen: SignInScreen, modal: true },
  {
    name: 'Passkeys',
    path: 'passkeys',
    title: 'account:titles.passkeys',
    screen: PasskeysScreen,
    access: 'user',
  },
  { name: 'PasskeyPage', path: 'passkey', title: 'account:titles.passkeyPage', screen: PasskeyPage },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    title: 'account:titles.deleteAccount',
    screen: DeleteAccountScreen,
    access: 'user',
  },
  { name: 'Privacy', path: 'privacy', title: 'privacy:title', screen: PrivacyScreen },
  { name: 'NotFound', path: '*', title: 'notFound.screen', screen: NotFoundScreen },
];
