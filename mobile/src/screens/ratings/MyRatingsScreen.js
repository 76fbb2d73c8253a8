import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sum } from '#core/collections.js';
import { JOURNAL_ORDERS, journalOf, searchJournal } from '#core/wine/journal.js';
import {
  Button,
  Field,
  IconButton,
  Loaded,
  Placeholder,
  Screen,
  Segments,
  Stack,
  useBottomClearance,
} from '../../components/ui';
import { useCatalogQuery } from '../../data/catalog';
import { useMyRatings, useRefusedRatings, useSavedRatings } from '../../data/ratings';
import { GUTTER, SPACE } from '../../theme';
import { JournalEntry } from './JournalEntry';
import { RefusedRatings } from './RefusedRatings';

// A new order starts from its top, and a row that moves must not drag the list along.
const NO_POSITION_KEEPING = { disabled: true };

function Journal({ catalog, ratings }) {
  const { t } = useTranslation('ratings');
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState('latest');
  const paddingBottom = useBottomClearance();
  const hasRefusals = useRefusedRatings().length > 0;
  const journal = useMemo(() => journalOf(catalog, ratings), [catalog, ratings]);
  const entries = useMemo(() => searchJournal(journal, { typed, order }), [journal, typed, order]);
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
      <FlashList
        key={`${order} ${typed}`}
        data={entries}
        keyExtractor={({ rating }) => rating.wineId}
        renderItem={({ item }) => (
          <View style={styles.entry}>
            <JournalEntry wine={item.wine} rating={item.rating} />
          </View>
        )}
        ListHeaderComponent={
          <Stack style={hasRefusals && styles.entry}>
            <RefusedRatings />
          </Stack>
        }
        ListEmptyComponent={
          <Placeholder icon="search" title={t('journal.noMatch')} message={t('journal.noMatchHint')} />
        }
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

export default function MyRatingsScreen({ navigation }) {
  const { t } = useTranslation('ratings');
  const catalogQuery = useCatalogQuery();
  const saved = useSavedRatings();
  const ratings = useMyRatings();
  const title = t('titles.myRatings');
  const count = ratings.length;

  if (count && catalogQuery.data) {
    const average = sum(ratings.map(({ stars }) => stars)) / count;
    return (
      <Screen title={title} subtitle={t('journal.summary', { count, average })} scroll={false}>
        <Journal catalog={catalogQuery.data} ratings={ratings} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <RefusedRatings />
      <Loaded query={count ? catalogQuery : saved}>
        {() => (
          <Placeholder icon="star-outline" title={t('journal.none')} message={t('journal.noneHint')}>
            <Button title={t('findWine')} onPress={() => navigation.popTo('Tabs', { screen: 'Search' })} />
          </Placeholder>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = {
  controls: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  clear: { marginRight: -SPACE.md },
  entry: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm + 2 },
};
