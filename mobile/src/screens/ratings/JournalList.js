import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Placeholder, Stack, Text, useBottomClearance } from '../../components/ui';
import { formatDate, formatDay } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { GUTTER, SPACE } from '../../theme';
import { JournalEntry } from './JournalEntry';
import { TripRecap } from './TripRecap';

// A row that moves must not drag the list along.
const NO_POSITION_KEEPING = { disabled: true };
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

/**
 * In a browser a covered page has no size, and a FlashList that measures its rows then never recovers. So the list
 * is taken down meanwhile, and put back at the row that was on top, or where that row was if it has gone.
 */
function usePlace({ rows, order, typed }) {
  const list = useRef(null);
  const place = useRef(null);
  const focused = useIsFocused();
  const [covered, setCovered] = useState(false);
  const [start, setStart] = useState(null);

  // A new order or search starts from its top.
  useEffect(() => {
    if (place.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [order, typed]);

  function onScroll({ nativeEvent }) {
    if (!focused || !list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const top = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    place.current = { key: rows[index]?.key, index, viewOffset: nativeEvent.contentOffset.y - top };
  }

  function onLayout({ nativeEvent: { layout } }) {
    if (covered && layout.height && place.current && rows.length) {
      const { key, index, viewOffset } = place.current;
      const moved = rows.findIndex((row) => row.key === key);
      setStart({ index: moved < 0 ? Math.min(index, rows.length - 1) : moved, viewOffset });
    }
    setCovered(!layout.height);
  }

  const onLoad = () => start && list.current.scrollToIndex({ ...start, animated: false });
  return { covered, onLayout, listProps: { ref: list, onScroll, onLoad } };
}

export function JournalList({ rows, order, typed, header, footer }) {
  const { t } = useTranslation('ratings');
  const paddingBottom = useBottomClearance();
  const { covered, onLayout, listProps } = usePlace({ rows, order, typed });
  return (
    <View style={styles.fill} onLayout={onLayout}>
      {!covered && (
        <FlashList
          {...listProps}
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
          maintainVisibleContentPosition={NO_POSITION_KEEPING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </View>
  );
}

const styles = {
  fill: { flex: 1 },
  row: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm + 2 },
  heading: { paddingTop: SPACE.sm },
};
