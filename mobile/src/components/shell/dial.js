import * as Linking from 'expo-linking';
import i18next from 'i18next';
import { toast } from '../ui';

/** Calls a number, or shows it on a device that cannot. */
export const dial = (phone) =>
  Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
    toast(i18next.t('common:cannotCall', { phone }), { tone: 'info' }),
  );
