import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, RowCard } from '../../components/ui';
import { useSignedInAction } from '../account/flow';

/** The way to the import, as a card or, when `compact`, a quiet button. A guest signs in on the way. */
export function HistoryLink({ compact }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const open = useSignedInAction(() => navigation.navigate('ImportHistory'));
  const link = { icon: 'download-outline', onPress: () => open() };
  return compact ? (
    <Button compact variant="quiet" title={t('link.short')} {...link} />
  ) : (
    <RowCard title={t('link.title')} caption={t('link.caption')} {...link} />
  );
}
