import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { viewTest } from '#core/explore/camera.js';
import { firstOpening } from '#core/explore/openings.js';
import { SORTS } from '#core/explore/order.js';
import { distanceKm } from '#core/valley/distance.js';
import { Banner } from '../../components/explore/Banner';
import { Button, Chip, Row, Segments, Stack, useBottomClearance } from '../../components/ui';
import { GUTTER, SPACE } from '../../theme';
import { NoResults } from './NoResults';
import { OriginBanner } from './OriginBanner';
import { originName } from './OriginDialog';
import { ResultRow } from './ResultRow';
import { useScrollMemory } from './useScrollMemory';
import { useRevealedRow } from './useRevealedRow';

// A ranked list must follow its ranking, and not hold on to the row that happened to be on top.
const FOLLOW_THE_ORDER = { disabled: true };

function Whereabouts({ origin, link, onChooseOrigin }) {
  const { t } = useTranslation('explore');
  return (
    <Stack gap="xs" style={styles.whereabouts}>
      <OriginBanner origin={origin} onChoose={onChooseOrigin} />
      <Row wrap spread gap="none">
        <Chip
          icon="map-outline"
          title={t('list.inArea')}
          selected={Boolean(link.inArea)}
          onPress={() => link.change({ inArea: !link.inArea })}
        />
        {!origin.problem && (
          <Button
            compact
            variant="quiet"
            icon="navigate-outline"
            title={t('list.from', { origin: originName(t, origin.source) })}
            onPress={onChooseOrigin}
          />
        )}
      </Row>
    </Stack>
  );
}

/** Beside the map, `pairing` is { chosen, lit, onChoose, onHover }. */
export function ResultList({ found, link, scene, pairing, onChooseOrigin }) {
  const { t } = useTranslation('explore');
  const list = useRef();
  const { onScroll, onLayout } = useScrollMemory(list);
  const paddingBottom = useBottomClearance();
  const { results, sort, filters, origin, matches, openings, stops } = found;
  const sorts = SORTS.filter((value) => value !== 'match' || matches.personalized);
  const rows = link.inArea ? results.filter(viewTest(scene.camera, scene.size)) : results;

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [sort, filters, origin.source, link.inArea]);

  const chosen = pairing?.chosen;
  // A row under the pointer is in sight already. A new order, or the day's times arriving, moves the chosen row.
  useRevealedRow(
    list,
    () => (pairing?.lit.includes(chosen) ? -1 : rows.indexOf(chosen)),
    [chosen?.id, sort, found.checking].join(),
  );

  const rowOf = ({ item: winery }) => (
    <ResultRow
      winery={winery}
      match={matches.forWinery(winery)}
      km={distanceKm(origin.position, winery)}
      opening={firstOpening(openings?.get(winery.id), filters)}
      booking={stops.get(winery.id)?.[0]}
      highlighted={winery === chosen || pairing?.lit.includes(winery)}
      onChoose={pairing?.onChoose}
      onHover={pairing?.onHover}
    />
  );

  return (
    <View role="group" aria-label={t('list.label')} onLayout={onLayout} style={styles.fill}>
      <Segments
        label={t('list.sort')}
        options={sorts.map((value) => ({ value, title: t(`list.sorts.${value}`) }))}
        value={sort}
        style={styles.sorts}
        onChange={(value) => link.change({ sort: value })}
      />

      <FlashList
        ref={list}
        data={rows}
        onScroll={onScroll}
        keyExtractor={({ id }) => id}
        renderItem={rowOf}
        maintainVisibleContentPosition={FOLLOW_THE_ORDER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...styles.gutter, paddingBottom }}
        ListHeaderComponent={<Whereabouts {...{ origin, link, onChooseOrigin }} />}
        ListEmptyComponent={
          results.length ? (
            <Banner
              icon="map-outline"
              message={t('none.inView')}
              action={t('none.showAll')}
              onPress={() => link.change({ inArea: false })}
            />
          ) : (
            <NoResults found={found} onChange={link.change} />
          )
        }
      />
    </View>
  );
}

const styles = {
  fill: { flex: 1 },
  gutter: { paddingHorizontal: GUTTER },
  sorts: { marginHorizontal: GUTTER, marginBottom: SPACE.sm },
  whereabouts: { paddingBottom: SPACE.xs },
};
