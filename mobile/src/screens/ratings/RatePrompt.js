import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { tastingToRate } from '#core/trip/ratePrompt.js';
import { bookedWines } from '#core/trip/table.js';
import { Button, Card, FoldingRow, IconTile, Stack, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { useCatalog } from '../../data/catalog';
import { answerRatePrompt, useAnsweredPrompts } from '../../data/bookings';
import { useMyRatings } from '../../data/ratings';
import { useBookings } from '../../data/trip';

/** After a tasting, asks for its wines to be rated. Either answer ends the asking; with nothing to ask, draws nothing. */
export function RatePrompt() {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const { bookingIds, hydrated } = useAnsweredPrompts();
  const catalog = useCatalog();
  const bookings = useBookings().data ?? [];
  const known = { catalog, ratings: useMyRatings(), answeredIds: bookingIds, now: useNow() };
  const booking = catalog && tastingToRate(bookings, known);
  if (!booking || !hydrated) return null;

  const dismiss = () => answerRatePrompt(booking.id);
  const rate = () => {
    dismiss();
    navigation.navigate('RateTasting', { id: booking.offeringId, bookingId: booking.id });
  };
  return (
    <Card highlighted>
      <FoldingRow gap="md">
        <IconTile icon="star" />
        <Stack grow gap="none">
          <Text variant="subheading" level={2}>
            {t('prompt.title', { winery: booking.providerName })}
          </Text>
          <Text color="softInk">{t('prompt.message', { count: bookedWines(catalog, booking).length })}</Text>
        </Stack>
      </FoldingRow>
      <FoldingRow>
        <Button compact title={t('prompt.rate')} onPress={rate} />
        <Button compact variant="quiet" title={t('prompt.skip')} onPress={dismiss} />
      </FoldingRow>
    </Card>
  );
}
