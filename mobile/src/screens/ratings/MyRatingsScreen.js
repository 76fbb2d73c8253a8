import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from '#core/collections.js';
import { JOURNAL_ORDERS, journalOf, journalRows } from '#core/wine/journal.js';
import {
  Button,
  Failure,
  Field,
  IconButton,
  Loaded,
  Placeholder,
  Screen,
  Segments,
  Stack,
} from '../../components/ui';
import { useCatalogQuery } from '../../data/catalog';
import { useMyRatings, useRefusedRatings, useSavedRatings, useUnratedWines } from '../../data/ratings';
import { useBookings } from '../../data/trip';
import { GUTTER, SPACE } from '../../theme';
import { HistoryLink } from '../history/HistoryLink';
import { JournalList } from './JournalList';
import { JournalMenu } from './JournalMenu';
import { RefusedRatings } from './RefusedRatings';

const NONE = [];

function Journal({ ratings, unrated, failure }) {
  const { t } = useTranslation('ratings');
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState('latest');
  const hasNotices = useRefusedRatings().length > 0 || failure;
  const bookings = useBookings().data ?? NONE;
  const find = useMemo(() => journalOf({ ratings, unrated, bookings }), [ratings, unrated, bookings]);
  const rows = useMemo(() => journalRows(find, { typed, order }), [find, typed, order]);
  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        <Field
          hideLabel
          icon="search"
          label={t('journal.search')}
          placeholder={t('journal.searchHint')}
          autoCorrect={false}
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
          end={
            typed ? (
              <IconButton
                icon="close-circle"
                color="faintInk"
                label={t('journal.clear')}
                onPress={() => setTyped('')}
                style={styles.clear}
              />
            ) : null
          }
        />
        <Segments
          label={t('journal.sort')}
          options={JOURNAL_ORDERS.map((value) => ({ value, title: t(`journal.order.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
      </Stack>
      <JournalList
        {...{ rows, order, typed }}
        footer={!typed && <HistoryLink compact />}
        header={
          <Stack style={hasNotices && styles.notices}>
            <Failure error={failure} />
            <RefusedRatings />
          </Stack>
        }
      />
    </>
  );
}

export default function MyRatingsScreen({ navigation }) {
  const { t } = useTranslation('ratings');
  const catalogQuery = useCatalogQuery();
  const saved = useSavedRatings();
  const ratings = useMyRatings();
  const unrated = useUnratedWines();
  const screen = { title: t('titles.myRatings'), actions: <JournalMenu /> };
  const count = ratings.length;
  const hasAny = count + unrated.length > 0;

  if (hasAny && catalogQuery.data) {
    const average = sum(ratings.map(({ stars }) => stars)) / count;
    return (
      <Screen {...screen} subtitle={count > 0 && t('journal.summary', { count, average })} scroll={false}>
        <Journal ratings={ratings} unrated={unrated} failure={!saved.data && saved.error} />
      </Screen>
    );
  }
  return (
    <Screen {...screen}>
      <RefusedRatings />
      <Loaded query={hasAny ? catalogQuery : saved}>
        {() => (
          <>
            <Placeholder icon="star-outline" title={t('journal.none')} message={t('journal.noneHint')}>
              <Button title={t('findWine')} onPress={() => navigation.popTo('Tabs', { screen: 'Search' })} />
            </Placeholder>
            <HistoryLink />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = {
  controls: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  clear: { marginRight: -SPACE.md },
  notices: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
};
