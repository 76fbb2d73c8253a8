import { useTranslation } from 'react-i18next';
import { offerWhen } from '../../components/booking/OfferTimes';
import { Button, MaxFontScale, Row, Stack, Text } from '../../components/ui';
import { useSlotsPrefetch } from '../../data/availability';
import { formatPrice, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { BAR_FONT_SCALE } from '../../theme';

export function OfferWhen({ offer, offers }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color={offer.time ? 'successInk' : 'softInk'}>
      {offerWhen(t, offer, offers)}
    </Text>
  );
}

/** A page's footer: the offer that its Book button opens. `offers` comes from `useOffers`. */
export function OfferBar({ offer, offers }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { offering, partySize } = offer;
  useSlotsPrefetch(offering.id, offer.date);
  return (
    <MaxFontScale value={BAR_FONT_SCALE}>
      <Row gap="md" role="group" aria-label={t('explore:offer.label')}>
        <Stack grow gap="none">
          <Text variant="label" numberOfLines={1}>
            {offering.title}
          </Text>
          <Text variant="caption" color="softInk">
            {joinFacts(formatPrice(offering), t('guests', { count: partySize }))}
          </Text>
          <OfferWhen offer={offer} offers={offers} />
        </Stack>
        <Button title={t('book')} disabled={offline} onPress={() => offers.book(offer)} style={styles.book} />
      </Row>
    </MaxFontScale>
  );
}

const styles = { book: { minWidth: 104 } };
