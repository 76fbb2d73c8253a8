import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineTitle } from '#core/catalog/catalog.js';
import { formatPrice, joinFacts } from '../../lib/format';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { WineArt } from '../catalog/WineArt';
import { MatchLine } from '../match/MatchLine';
import { Card, Icon, Row, Stack, Tap, Text } from '../ui';

/** One of the guide's wines: the bottle, why it was chosen, and where to taste it. `place` is a provider, if any. */
export function GuidePick({ pick: { wine, pairing, mood, tasting }, purpose, band, place, onWine, onPlace }) {
  const { t } = useTranslation('guide');
  const styles = useStyles();
  const words = {
    varietal: wine.varietal,
    wines: t(`taste:plural.${wine.style}`),
    purpose: t(`purposes.${purpose}.phrase`),
  };
  const reason = [t(`pairing.${pairing}`, words), t(`reason.${mood}`, words)];
  return (
    <Card flush role="group" aria-label={wineTitle(wine)}>
      <Tap pressedScale={0.985} onPress={onWine} style={[styles.wine, useIsCramped() && styles.stacked]}>
        <View style={styles.picture}>
          <WineArt wine={wine} />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Stack gap="none">
            <Text variant="subheading">{wineTitle(wine)}</Text>
            <Text variant="caption" color="softInk">
              {joinFacts(wine.producer, t(`style.${wine.style}`))}
            </Text>
          </Stack>
          <MatchLine match={band && { band }} />
          <Text>{reason.join(' ')}</Text>
        </Stack>
      </Tap>
      {place ? (
        <Tap pressedScale={0.985} onPress={onPlace} style={styles.place}>
          <Icon name="location-outline" size={18} color="amberInk" />
          <Stack grow gap="none">
            <Text variant="label">{t(tasting ? 'tasteAt' : 'askAt', { name: place.name })}</Text>
            <Text variant="caption" color="softInk">
              {joinFacts(place.town, tasting?.title, tasting && formatPrice(tasting))}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} color="faintInk" />
        </Tap>
      ) : (
        <Row style={styles.place}>
          <Text variant="caption" color="softInk">
            {t('wine:wine.notPoured')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  wine: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  stacked: { flexDirection: 'column' },
  words: { flexGrow: 1, flexShrink: 1 },
  picture: { width: 84, height: 104, borderRadius: RADIUS.control, overflow: 'hidden' },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + 2,
    backgroundColor: colors.inset,
  },
}));
