import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { viewTest } from '#core/explore/camera.js';
import { firstOpening } from '#core/explore/openings.js';
import { SORTS } from '#core/explore/order.js';
import { distanceKm } from '#core/valley/distance.js';
import { WineryCard } from '../../components/catalog/cards';
import { Banner } from '../../components/explore/Banner';
import { SaveButton } from '../../components/explore/SaveButton';
import { Button, Chip, Row, Segments, Stack, Tag, useBottomClearance } from '../../components/ui';
import { formatMiles, formatMoment } from '../../lib/format';
import { GUTTER, SPACE, TARGET } from '../../theme';
import { NoResults } from './NoResults';
import { OriginBanner } from './OriginBanner';
import { originName } from './OriginDialog';
import { useKeptPlace } from './useKeptPlace';

// A ranked list must follow its ranking, and not hold on to the row that happened to be on top.
const FOLLOW_THE_ORDER = { disabled: true };

function ResultRow({ winery, found, ...card }) {
  const { matches, origin, shortlist, openings, filters } = found;
  const opening = firstOpening(openings?.get(winery.id), filters);
  return (
    <View style={styles.row}>
      <WineryCard
        winery={winery}
        match={matches.forWinery(winery)}
        detail={formatMiles(distanceKm(origin.position, winery))}
        end={<View style={styles.roomToSave} />}
        {...card}
      >
        {opening && <Tag tone="success" icon="time-outline" title={formatMoment(opening.start)} />}
      </WineryCard>
      <SaveButton
        winery={winery}
        saved={shortlist.ids.includes(winery.id)}
        onToggle={shortlist.toggle}
        style={styles.save}
      />
    </View>
  );
}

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

/** Beside the map, `pairing` is { chosen, lit, onChoose, onHover }, and a row then shows its pin instead of opening. */
export function ResultList({ found, link, scene, pairing, onChooseOrigin }) {
  const { t } = useTranslation('explore');
  const list = useRef();
  const { onScroll, onLayout } = useKeptPlace(list);
  const paddingBottom = useBottomClearance();
  const { results, sort, filters, origin, matches } = found;
  const sorts = SORTS.filter((value) => value !== 'match' || matches.personalized);
  const rows = link.inArea ? results.filter(viewTest(scene.camera, scene.size)) : results;

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [sort, filters, origin.source, link.inArea]);

  const reveal = useEffectEvent((winery) => {
    const index = rows.indexOf(winery);
    if (index >= 0 && !pairing.lit.includes(winery)) list.current.scrollToIndex({ index, viewPosition: 0.4 });
  });
  const chosen = pairing?.chosen;
  useEffect(() => void (chosen && reveal(chosen)), [chosen]);

  const pairedWith = (winery) =>
    pairing && {
      highlighted: winery === chosen || pairing.lit.includes(winery),
      onPress: () => pairing.onChoose(winery),
      onHoverIn: () => pairing.onHover([winery]),
      onHoverOut: () => pairing.onHover([]),
    };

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
        renderItem={({ item }) => <ResultRow winery={item} found={found} {...pairedWith(item)} />}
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
  row: { paddingBottom: 10 },
  roomToSave: { width: TARGET - SPACE.xl },
  save: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
};
