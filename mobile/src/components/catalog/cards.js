// Wines, wineries and offerings as shelf cards and list rows. Each opens its own screen unless given `onPress`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineTitle } from '#core/catalog/catalog.js';
import { formatPrice, formatTier, joinFacts } from '../../lib/format';
import { SPACE } from '../../theme';
import { MatchLine } from '../match/MatchLine';
import { Card, RowCard, Stack, Tag, Text, useShelfCardWidth } from '../ui';
import { ProviderArt } from './ProviderArt';
import { WineArt } from './WineArt';

function ShelfCard({ picture, title, caption, children, ...props }) {
  return (
    <Card flush style={{ width: useShelfCardWidth() }} {...props}>
      <View style={styles.picture}>{picture}</View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="softInk" numberOfLines={1}>
          {caption}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}

function useOpener(screen, id) {
  const navigation = useNavigation();
  return () => navigation.push(screen, { id });
}

/** `as` is 'row' or 'shelf', here and below. Children follow the match. */
export function WineCard({ wine, match, as = 'row', children, ...props }) {
  const Layout = LAYOUTS[as];
  return (
    <Layout
      picture={<WineArt wine={wine} />}
      title={wineTitle(wine)}
      caption={wine.producer}
      onPress={useOpener('Wine', wine.id)}
      {...props}
    >
      <MatchLine match={match} />
      {children}
    </Layout>
  );
}

/** `detail` joins the caption: a distance, say. */
export function WineryCard({ winery, match, detail, as = 'row', children, ...props }) {
  const Layout = LAYOUTS[as];
  const caption = joinFacts(winery.town, formatTier(winery.priceTier), detail);
  return (
    <Layout
      picture={<ProviderArt provider={winery} />}
      title={winery.name}
      caption={caption}
      onPress={useOpener('Winery', winery.id)}
      {...props}
    >
      <MatchLine match={match} />
      {children}
    </Layout>
  );
}

export function OfferingCard({ offering, provider, match, as = 'row', children, ...props }) {
  const { t } = useTranslation();
  const Layout = LAYOUTS[as];
  return (
    <Layout
      picture={<ProviderArt provider={provider} />}
      title={offering.title}
      caption={provider.name}
      onPress={useOpener('Offering', offering.id)}
      {...props}
    >
      <Text variant="label">{formatPrice(offering)}</Text>
      {offering.exclusive && <Tag tone="amber" icon="sparkles" title={t('exclusive')} />}
      <MatchLine match={match} />
      {children}
    </Layout>
  );
}

const LAYOUTS = { row: RowCard, shelf: ShelfCard };

const styles = {
  picture: { height: 104 },
  words: { padding: SPACE.md },
  title: { lineHeight: 19 },
};
