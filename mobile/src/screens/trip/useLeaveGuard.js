import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui';

/** Asks before typed text is left behind. Draw `question`; `leave` closes the screen without asking. */
export function useLeaveGuard(isDirty) {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const finished = useRef(false);
  usePreventRemove(isDirty, ({ data }) =>
    finished.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  return {
    leave() {
      finished.current = true;
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.popTo('Tabs', { screen: 'Trip' });
    },
    question: (
      <ConfirmDialog
        danger
        visible={Boolean(held)}
        title={t('discard.title')}
        confirmTitle={t('discard.confirm')}
        cancelTitle={t('discard.keep')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
