import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { valleyDate } from '#core/valley/time.js';
import { Contained } from '../../components/home/Contained';
import { Deferred, Notice, Screen, Stack } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatDate } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { refreshStaleCrowd } from '../../data/crowd';
import { refreshAll } from '../../data/queryClient';
import { useUser } from '../../stores/session';
import { PlanDayCard } from '../day/PlanDayCard';
import { UnfinishedOrder } from '../day/UnfinishedOrder';
import { OpenToday } from '../explore/OpenToday';
import { PartySwitch } from '../taste/PartySwitch';
import { SuggestionCard } from '../taste/SuggestionCard';
import { AtTheTable } from '../ratings/AtTheTable';
import { RatePrompt } from '../ratings/RatePrompt';
import { Exclusive } from './Exclusive';
import { Favorites } from './Favorites';
import { ForYou } from './ForYou';
import { Hero } from './Hero';
import { useForYou } from './useForYou';

const LONG_DATE = { weekday: 'long', month: 'long', day: 'numeric' };

// The greeting is for the person, so it alone follows the device's time zone.
function partOfDay(now) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await refreshAll();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

function Greeted({ children }) {
  const { t } = useTranslation('home');
  const now = useNow();
  const name = useUser()?.displayName?.split(' ')[0];
  return (
    <Screen
      wide
      title={t(`greeting.${partOfDay(now)}`, { name, context: name ? 'named' : undefined })}
      subtitle={t('dateline', { date: formatDate(valleyDate(now), LONG_DATE) })}
      scrollProps={{ refreshControl: usePullToRefresh() }}
    >
      {children}
    </Screen>
  );
}

function Recommended() {
  const query = useForYou();
  return (
    <>
      <Hero ranking={query.data} />
      <Contained>
        <RatePrompt />
        <SuggestionCard />
      </Contained>
      <ForYou query={query} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const catalog = useCatalog();
  // A tab stays mounted, so its queries do not refetch by themselves on a return to it.
  useFocusEffect(refreshStaleCrowd);
  return (
    <Greeted>
      <Contained>
        <AtTheTable />
      </Contained>
      <Contained>
        <UnfinishedOrder />
      </Contained>
      <Contained>
        <Stack>
          <PlanDayCard />
          <PartySwitch named />
        </Stack>
      </Contained>
      <Contained>
        <Recommended />
      </Contained>
      <Deferred>
        <Contained>
          <OpenToday />
        </Contained>
        <Contained>{catalog && <Exclusive catalog={catalog} />}</Contained>
        <Contained>{catalog && <Favorites catalog={catalog} />}</Contained>
        {catalog?.fictional && <Notice tone="neutral" message={t('fictional')} />}
      </Deferred>
    </Greeted>
  );
}
