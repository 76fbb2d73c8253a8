// Home's "Open today nearby": the nearest wineries with a slot at least an hour away.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterWineries } from '#core/explore/filters.js';
import { nearestFirst } from '#core/explore/order.js';
import { distanceKm } from '#core/valley/distance.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { WineryCard } from '../../components/catalog/cards';
import { Banner } from '../../components/explore/Banner';
import { Button, Section, ShelfRow, Skeleton, Tag } from '../../components/ui';
import { serverNow } from '../../lib/clock';
import { formatMiles, formatTime } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { useOffline } from '../../stores/connection';
import { useMatches } from '../../data/matches';
import { useOrigin } from '../../stores/origin';
import { OriginBanner } from './OriginBanner';
import { OriginDialog, originName } from './OriginDialog';
import { useDayOpenings } from '../../data/availability';

const MAX_SHOWN = 10;
const TODAY = { sameDay: true };

export function OpenToday() {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const catalog = useCatalog();
  const matches = useMatches();
  const origin = useOrigin();
  const offline = useOffline();
  const [choosing, setChoosing] = useState(false);
  const { data: openings, error, refetch } = useDayOpenings(catalog, TODAY);
  const { position, nearbyKm: maxKm } = origin;

  const open = useMemo(() => {
    if (!openings) return null;
    const facts = { origin: position, openings };
    return nearestFirst(filterWineries(catalog.wineries, { ...TODAY, maxKm }, facts), position);
  }, [catalog, openings, position, maxKm]);

  const explore = (params) =>
    navigation.navigate('Tabs', { screen: 'Explore', params: { sort: 'distance', view: 'list', ...params } });

  function body() {
    if (offline || error) {
      const message = t(offline ? 'today.offline' : 'availability.failed');
      return <Banner icon="time-outline" message={message} action={t('retry')} onPress={() => refetch()} />;
    }
    if (!open) return <Skeleton shape="shelf" />;
    if (origin.problem === 'far') return null;
    if (!open.length) {
      const seeTomorrow = () => explore({ date: addDays(valleyDate(serverNow()), 1) });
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
          <WineryCard
            key={winery.id}
            as="shelf"
            winery={winery}
            match={matches.forWinery(winery)}
            detail={formatMiles(distanceKm(position, winery))}
          >
            <Tag tone="success" icon="time-outline" title={formatTime(openings.get(winery.id)[0].start)} />
          </WineryCard>
        ))}
      </ShelfRow>
    );
  }

  const seeAll = () => explore({ sameDay: 'true', maxKm: maxKm && String(maxKm) });
  return (
    <Section
      title={t('today.title')}
      subtitle={t('today.subtitle', { origin: originName(t, origin.source) })}
      action={
        open?.length > 0 && (
          <Button compact variant="quiet" title={t('seeAll')} label={t('today.seeAll')} onPress={seeAll} />
        )
      }
    >
      <OriginBanner origin={origin} onChoose={() => setChoosing(true)} />
      {body()}
      <OriginDialog visible={choosing} origin={origin} onClose={() => setChoosing(false)} />
    </Section>
  );
}
