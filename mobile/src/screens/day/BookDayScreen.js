import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { Button, Placeholder, Screen, Skeleton } from '../../components/ui';
import { useCatalogQuery } from '../../data/catalog';
import { useUser } from '../../stores/session';
import { SignInInvitation } from '../account/SignInInvitation';
import { DayReceipt } from './DayReceipt';
import { DayReview } from './DayReview';
import { useCheckedDraft } from './useDay';
import { useOrderLines } from './useOrderLines';

function Bare({ children }) {
  const { t } = useTranslation('day');
  return (
    <Screen modal title={t('titles.book')}>
      {children}
    </Screen>
  );
}

function Unconfirmed({ catalog, navigation }) {
  const { t } = useTranslation('day');
  const draft = useCheckedDraft();
  if (draft.plan) return <DayReview {...{ draft, catalog }} />;
  return (
    <Bare>
      {draft.ready ? (
        <Placeholder icon="map-outline" title={t('order.nothing')}>
          <Button title={t('titles.day')} onPress={() => navigation.popTo('Day')} />
        </Placeholder>
      ) : (
        <Skeleton />
      )}
    </Bare>
  );
}

/** The kept day to confirm, or the account of the one that was confirmed. */
export default function BookDayScreen({ navigation }) {
  const { t } = useTranslation('day');
  const user = useUser();
  const query = useCatalogQuery();
  const { hydrated, ...confirmed } = useOrderLines();
  const catalog = query.data;
  if (!catalog) return <MissingRecord modal title={t('titles.book')} query={query} />;
  if (hydrated && !confirmed.order) return <Unconfirmed {...{ catalog, navigation }} />;
  if (hydrated && user) return <DayReceipt {...confirmed} catalog={catalog} />;
  return <Bare>{hydrated ? <SignInInvitation /> : <Skeleton />}</Bare>;
}
