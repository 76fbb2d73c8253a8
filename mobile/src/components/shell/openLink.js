import i18next from 'i18next';
// On the web this opens a new tab, where Expo's own would leave the app.
import { Linking } from 'react-native';
import { toast } from '../ui';

/** Opens a web or mailto address, or shows it on a device that cannot. */
export const openLink = (url) =>
  Linking.openURL(url).catch(() =>
    toast(i18next.t('common:cannotOpen', { address: url.replace(/^mailto:/, '') }), { tone: 'info' }),
  );
