import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { valleyDate } from '#core/valley/time.js';
import { Contained } from '../../components/home/Contained';
import { Notice, Screen } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatDate } from '../../lib/format';
import { refreshCatalog, useCatalog } from '../../stores/catalog';
import { queryClient } from '../../stores/queries';
import { useUser } from '../../stores/session';
import { OpenToday } from '../explore/OpenToday';
import { PartySwitch } from '../taste/PartySwitch';
import { SuggestionCard } from '../taste/SuggestionCard';
import { RatePrompt } from '../trip/RatePrompt';
import { Exclusive } from './Exclusive';
import { Favourites } from './Favourites';
import { ForYou } from './ForYou';
import { Opening } from './Opening';
import { useForYou } from './useForYou';

const LONG_DATE = { weekday: 'long', month: 'long', day: 'numeric' };

// The greeting is for the person, so it alone follows the device's time zone.
function partOfDay(now) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

// A tab is never mounted afresh, so coming back to it is the cue to see what the crowd has taught since.
function catchUpWithCrowd() {
  for (const name of ['crowd', 'recommendations'])
    queryClient.refetchQueries({ queryKey: [name], stale: true }, { cancelRefetch: false });
}

function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await Promise.all([refreshCatalog(), queryClient.invalidateQueries()]);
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
      <Opening ranking={query.data} />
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
  useFocusEffect(catchUpWithCrowd);
  return (
    <Greeted>
      <Contained>
        <PartySwitch named />
      </Contained>
      <Contained>
        <Recommended />
      </Contained>
      <Contained>
        <OpenToday />
      </Contained>
      <Contained>{catalog && <Exclusive catalog={catalog} />}</Contained>
      <Contained>{catalog && <Favourites catalog={catalog} />}</Contained>
      {catalog?.fictional && <Notice tone="neutral" message={t('fictional')} />}
    </Greeted>
  );
}
