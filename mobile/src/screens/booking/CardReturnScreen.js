import { useTranslation } from 'react-i18next';
import { Placeholder, Screen } from '../../components/ui';

/** Where the processor's card page ends on the web. It is in a tab of its own, and the first tab saves the card. */
export function CardReturnScreen() {
  const { t } = useTranslation('booking');
  return (
    <Screen>
      <Placeholder icon="card-outline" title={t('cards.returnTitle')} message={t('cards.returnMessage')} />
    </Screen>
  );
}
