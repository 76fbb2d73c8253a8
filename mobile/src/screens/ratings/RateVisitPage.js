import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { valleyDate } from '#core/valley/time.js';
import { Button, Screen, Stack, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { useUser } from '../../stores/session';
import { SuggestionCard } from '../taste/SuggestionCard';
import { NextStop } from './NextStop';
import { RateWinesCard } from './RateWinesCard';

/** The whole screen for rating a visit's `lineUp`. Children stand above its wines. */
export function RateVisitPage({ title, subtitle, lineUp, visit, booking, children }) {
  const { t } = useTranslation('ratings');
  const navigation = useNavigation();
  const user = useUser();
  const isToday = visit.date === valleyDate(useNow());
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<Button title={t('done')} onPress={navigation.goBack} />}
    >
      <Stack>
        <Text color="softInk">{t(user ? 'rateWines.hint' : 'rateWines.guestHint')}</Text>
        {children}
        <RateWinesCard {...lineUp} visit={visit} />
        {isToday && <NextStop booking={booking} />}
      </Stack>
      <SuggestionCard />
    </Screen>
  );
}
