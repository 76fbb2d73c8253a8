import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { SORTS } from '#core/explore/order.js';
import { distanceKm } from '#core/valley/distance.js';
import { Banner } from '../../components/explore/Banner';
import { Button, Chip, Row, Segments, Stack, useBottomClearance } from '../../components/ui';
import { LongList } from '../../components/ui/LongList';
import { isMapAvailable } from '../../lib/map/available';
import { GUTTER, SPACE, themedStyles } from '../../theme';
import { NoResults } from './NoResults';
import { OriginBanner } from './OriginBanner';
import { originName } from './OriginDialog';
import { ResultRow } from './ResultRow';
import { useFolding } from './useFolding';
import { useRevealedRow } from './useRevealedRow';

function Whereabouts({ origin, link, onChooseOrigin }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.whereabouts}>
      <OriginBanner origin={origin} onChoose={onChooseOrigin} />
      <Row wrap spread gap="none">
        {isMapAvailable() && (
          <Chip
            icon="map-outline"
            title={t('list.inArea')}
            selected={Boolean(link.inArea)}
            onPress={() => link.change({ inArea: !link.inArea })}
          />
        )}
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

/** `rows` are the results to list, and `controls` lie above them. Beside the map, `pairing` is { chosen, lit, onChoose, onHover }. */
export function ResultList({ found, rows, link, controls, pairing, onChooseOrigin }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const list = useRef();
  // Beside the map, the controls serve it too, so they stay.
  const folding = useFolding(!pairing);
  const paddingBottom = useBottomClearance();
  const { results, sort, filters, origin, matches, stops } = found;
  const sorts = SORTS.filter((value) => value !== 'match' || matches.personalized);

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

  function rowOf({ item: winery }) {
    const offer = found.offerFor(winery);
    return (
      <ResultRow
        winery={winery}
        offer={offer}
        match={found.matchFor(winery)}
        tastingMatch={offer && matches.forTasting(offer.offering)}
        km={distanceKm(origin.position, winery)}
        booking={stops.get(winery.id)?.[0]}
        highlighted={winery === chosen || pairing?.lit.includes(winery)}
        onChoose={pairing?.onChoose}
        onHover={pairing?.onHover}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <Animated.View
        {...folding.props}
        style={[styles.controls, pairing && styles.pinned, folding.props.style]}
      >
        {controls}
        <Segments
          label={t('list.sort')}
          options={sorts.map((value) => ({ value, title: t(`list.sorts.${value}`) }))}
          value={sort}
          style={styles.sorts}
          onChange={(value) => link.change({ sort: value })}
        />
      </Animated.View>

      <View role="group" aria-label={t('list.label')} style={styles.fill}>
        <LongList
          ref={list}
          data={rows}
          onScroll={folding.onScroll}
          keyExtractor={({ id }) => id}
          renderItem={rowOf}
          contentContainerStyle={{ ...styles.gutter, paddingBottom }}
          ListHeaderComponent={<Whereabouts {...{ origin, link, onChooseOrigin }} />}
          ListHeaderComponentStyle={{ paddingTop: pairing ? 0 : folding.height }}
          ListEmptyComponent={
            results.length ? (
              <Banner
                icon="map-outline"
                message={t('map:none.inView')}
                action={t('map:none.showAll')}
                onPress={() => link.change({ inArea: false })}
              />
            ) : (
              <NoResults found={found} onChange={link.change} />
            )
          }
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, backgroundColor: colors.page },
  pinned: { position: 'relative' },
  gutter: { paddingHorizontal: GUTTER },
  sorts: { marginHorizontal: GUTTER, marginBottom: SPACE.sm },
  whereabouts: { paddingBottom: SPACE.xs },
}));
