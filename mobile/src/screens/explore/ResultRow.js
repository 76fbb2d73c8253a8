import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineryParams } from '#core/explore/carry.js';
import { OfferTimes } from '../../components/booking/OfferTimes';
import { StopTag } from '../../components/explore/StopTag';
import { Card, FoldingRow, Stack, Text } from '../../components/ui';
import { formatMiles, formatPrice, formatTier, joinFacts } from '../../lib/format';
import { SPACE, TARGET, themedStyles } from '../../theme';
import { RowMatch } from './RowMatch';
import { SaveButton } from './SaveButton';

function Offer({ offer }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const { offering, partySize } = offer;
  return (
    <Stack gap="xs" style={styles.offer}>
      <FoldingRow style={styles.tasting}>
        <Stack grow gap="none">
          <Text variant="label">{offering.title}</Text>
        </Stack>
        <Text variant="label" tabular>
          {formatPrice(offering)}
        </Text>
      </FoldingRow>
      {offering.maxParty < partySize ? (
        <Text variant="caption" color="softInk">
          {t('offer.tooSmall', { count: offering.maxParty })}
        </Text>
      ) : (
        <OfferTimes offer={offer} />
      )}
    </Stack>
  );
}

/** With `onChoose` and `onHover` it stands beside the map, and shows its pin instead of opening. */
export const ResultRow = memo(function ResultRow({
  winery,
  km,
  match,
  tastingMatch,
  offer,
  booking,
  highlighted,
  onChoose,
  onHover,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const handlers = onChoose
    ? {
        onPress: () => onChoose(winery),
        onHoverIn: () => onHover([winery]),
        onHoverOut: () => onHover([]),
      }
    : { onPress: () => navigation.push('Winery', wineryParams(winery, offer)) };
  return (
    <View style={styles.row}>
      <Card highlighted={highlighted} contentStyle={styles.card} {...handlers}>
        <Stack gap="none" style={styles.names}>
          <Text variant="strong">{winery.name}</Text>
          <Text variant="caption" color="softInk">
            {joinFacts(
              winery.town ?? winery.appellation,
              !offer && formatTier(winery.priceTier),
              formatMiles(km),
            )}
          </Text>
        </Stack>
        <RowMatch match={match} tastingMatch={tastingMatch} />
        {booking && <StopTag booking={booking} />}
        {offer && <Offer offer={offer} />}
      </Card>
      <SaveButton winery={winery} style={styles.save} />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingBottom: SPACE.sm },
  card: { paddingVertical: 10, paddingHorizontal: SPACE.md + 2, gap: SPACE.xs },
  names: { paddingRight: TARGET - SPACE.sm },
  offer: { marginTop: 2, paddingTop: 6, borderTopWidth: 1, borderColor: colors.hairline },
  tasting: { alignItems: 'flex-start' },
  save: { position: 'absolute', top: 2, right: SPACE.xs },
}));
