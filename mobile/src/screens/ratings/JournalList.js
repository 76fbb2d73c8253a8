import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Placeholder, Stack, Text, useBottomClearance } from '../../components/ui';
import { LongList } from '../../components/ui/LongList';
import { formatDate, formatDay } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { GUTTER, SPACE } from '../../theme';
import { JournalEntry } from './JournalEntry';
import { TripRecap } from './TripRecap';

const MONTH = { month: 'long', year: 'numeric' };

const Heading = ({ title, caption }) => (
  <Stack gap="none" style={styles.heading}>
    <Text variant="subheading" level={2}>
      {title}
    </Text>
    {Boolean(caption) && (
      <Text variant="caption" color="softInk">
        {caption}
      </Text>
    )}
  </Stack>
);

function JournalRow({ row: { kind, key, ...row } }) {
  const { t } = useTranslation('ratings');
  const catalog = useCatalog();
  if (kind === 'recap') return <TripRecap {...row} />;
  if (kind === 'visit') return <Heading title={row.visit.wineryName} caption={formatDay(row.visit.date)} />;
  if (kind === 'month') return <Heading title={formatDate(row.date, MONTH)} />;
  if (kind === 'unrated') return <Heading title={t('journal.unrated')} />;
  const { wine, rating, date } = row;
  return <JournalEntry {...{ wine, rating, date }} isListed={catalog.wineById.has(wine.id)} />;
}

export function JournalList({ rows, order, typed, header, footer }) {
  const { t } = useTranslation('ratings');
  const paddingBottom = useBottomClearance();
  const list = useRef(null);
  // A new order or search starts from its top.
  useEffect(() => void list.current.scrollToOffset({ offset: 0, animated: false }), [order, typed]);
  return (
    <View style={styles.fill}>
      <LongList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <View style={[styles.row, item.kind === 'recap' && styles.heading]}>
            <JournalRow row={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={[styles.row, styles.heading]}>{footer}</View>}
        ListEmptyComponent={
          <Placeholder icon="search" title={t('journal.noMatch')} message={t('journal.noMatchHint')} />
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = {
  fill: { flex: 1 },
  row: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm + 2 },
  heading: { paddingTop: SPACE.sm },
};
