// Home's "Open today nearby": the nearest wineries with a slot at least an hour away.
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wineryParams } from '#core/explore/carry.js';
import { writeParams } from '#core/explore/link.js';
import { nearestFirst } from '#core/explore/order.js';
import { searchWineries } from '#core/explore/results.js';
import { distanceKm } from '#core/valley/distance.js';
import { addDays } from '#core/valley/time.js';
import { formatOfferTime } from '../../components/booking/OfferTimes';
import { WineryCard } from '../../components/catalog/cards';
import { Banner } from '../../components/explore/Banner';
import { Button, Section, ShelfRow, Skeleton, Stack, Tag, Text } from '../../components/ui';
import { formatMiles, formatPrice, joinFacts } from '../../lib/format';
import { useToday } from '../../lib/useToday';
import { useCatalog } from '../../data/catalog';
import { useOffline } from '../../stores/connection';
import { useOrigin } from '../../stores/origin';
import { useVisit } from '../../stores/visit';
import { OriginBanner } from './OriginBanner';
import { OriginDialog, originName } from './OriginDialog';
import { useDeferredFilterFacts } from './useFilterFacts';
import { useDayOpenings } from '../../data/availability';

const MAX_SHOWN = 10;
const TODAY = { sameDay: true };

const OpenCard = memo(function OpenCard({ winery, found, km }) {
  const navigation = useNavigation();
  const offer = found.offerFor(winery);
  return (
    <WineryCard
      as="shelf"
      winery={winery}
      match={found.matchFor(winery)}
      caption={joinFacts(winery.town, formatMiles(km))}
      onPress={() => navigation.push('Winery', wineryParams(winery, offer))}
    >
      <Stack gap="none">
        <Text variant="caption" numberOfLines={1}>
          {offer.offering.title}
        </Text>
        <Text variant="label">{formatPrice(offer.offering)}</Text>
      </Stack>
      <Tag tone="success" icon="time-outline" title={formatOfferTime(offer)} />
    </WineryCard>
  );
});

export function OpenToday() {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const origin = useOrigin();
  const offline = useOffline();
  const [choosing, setChoosing] = useState(false);
  const today = useToday();
  const catalog = useCatalog();
  const known = useDeferredFilterFacts(catalog);
  const { openings, failed, retry } = useDayOpenings(TODAY);
  const partySize = useVisit((visit) => visit.partySize);
  const maxKm = origin.nearbyKm;

  const found = useMemo(() => {
    if (!catalog || !openings) return null;
    const search = { filters: { ...TODAY, maxKm, partySize }, sort: 'distance', chosen: { date: today } };
    return searchWineries(nearestFirst(catalog.wineries, known.origin), search, { ...known, openings });
  }, [catalog, openings, known, maxKm, partySize, today]);
  const open = found?.results;

  const explore = (params) =>
    navigation.navigate('Tabs', {
      screen: 'Explore',
      params: writeParams({ sort: 'distance', view: 'list', partySize, ...params }),
    });

  function body() {
    if (offline || failed) {
      const message = t(offline ? 'today.offline' : 'availability.failed');
      return <Banner icon="time-outline" message={message} action={t('retry')} onPress={retry} />;
    }
    if (!open) return <Skeleton shape="shelf" />;
    if (origin.problem === 'far') return null;
    if (!open.length) {
      const seeTomorrow = () => explore({ date: addDays(today, 1) });
      return (
        <Banner
          icon="moon-outline"
          message={t('today.none')}
          action={t('today.tomorrow')}
          onPress={seeTomorrow}
        />
      );
    }
    return (
      <ShelfRow>
        {open.slice(0, MAX_SHOWN).map((winery) => (
          <OpenCard key={winery.id} winery={winery} found={found} km={distanceKm(origin.position, winery)} />
        ))}
      </ShelfRow>
    );
  }

  const seeAll = () => explore({ sameDay: true, maxKm });
  return (
    <Section
      title={t('today.title')}
      subtitle={t('today.subtitle', {
        count: partySize ?? known.usualParty,
        origin: originName(t, origin.source),
      })}
      action={
        open?.length > 0 && (
          <Button compact variant="quiet" title={t('seeAll')} label={t('today.seeAll')} onPress={seeAll} />
        )
      }
    >
      <OriginBanner changeable origin={origin} onChoose={() => setChoosing(true)} />
      {body()}
      <OriginDialog visible={choosing} origin={origin} onClose={() => setChoosing(false)} />
    </Section>
  );
}
