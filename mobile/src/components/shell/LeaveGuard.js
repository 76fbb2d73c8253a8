import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui';

const askTheBrowser = (event) => event.preventDefault();

/** Asks before the screen, or on the web the page, is left with unsaved edits. */
export function LeaveGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState(null);
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));

  useEffect(() => {
    if (!when) return undefined;
    globalThis.addEventListener?.('beforeunload', askTheBrowser);
    return () => globalThis.removeEventListener?.('beforeunload', askTheBrowser);
  }, [when]);

  const leave = () => {
    setHeldBack(null);
    navigation.dispatch(heldBack);
  };
  return (
    <ConfirmDialog
      danger
      visible={Boolean(heldBack)}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmTitle={t('leave.discard')}
      cancelTitle={t('leave.stay')}
      onConfirm={leave}
      onClose={() => setHeldBack(null)}
    />
  );
}
