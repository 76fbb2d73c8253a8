import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, RowCard } from '../../components/ui';
import { useUser } from '../../stores/session';
import { useSignIn } from '../account/flow';

/** The way to the import, as a card or, when `compact`, a quiet button. A guest signs in on the way. */
export function HistoryLink({ compact }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const user = useUser();
  const signIn = useSignIn();

  // Sign-in goes on top of the import, since the screen that holds this link may be drawn anew for the account.
  function open() {
    navigation.navigate('ImportHistory');
    if (!user) signIn();
  }

  const link = { icon: 'download-outline', onPress: open };
  return compact ? (
    <Button compact variant="quiet" title={t('link.short')} {...link} />
  ) : (
    <RowCard title={t('link.title')} caption={t('link.caption')} {...link} />
  );
}
