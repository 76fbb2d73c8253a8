import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { openLink } from '../../components/shell/openLink';
import { offerText } from '../../components/shell/share';
import { Button, Card, FoldingRow, IconButton, Row, Stack, Text } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { formatDate, joinFacts } from '../../lib/format';
import { useCatalog } from '../../data/catalog';
import { SPACE, themedStyles } from '../../theme';

const DAY_AND_MONTH = { month: 'long', day: 'numeric' };

function Favorites({ wineryName, website, ratings }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.winery}>
      <FoldingRow>
        <Stack grow>
          <Text variant="strong">{wineryName}</Text>
        </Stack>
        {Boolean(website) && (
          <Button
            compact
            variant="quiet"
            icon="open-outline"
            title={t('recap.website')}
            label={t('recap.websiteOf', { winery: wineryName })}
            onPress={() => openLink(website)}
            style={styles.website}
          />
        )}
      </FoldingRow>
      {ratings.map(({ wine, stars }) => (
        <FoldingRow key={wine.id}>
          <Stack grow>
            <Text color="softInk">{wineTitle(wine)}</Text>
          </Stack>
          <Stars value={stars} />
        </FoldingRow>
      ))}
    </Stack>
  );
}

/** A trip in short: what I loved, where, and each winery's website, from which a bottle can be had again. */
export function TripRecap({ from, until, wineryCount, wineCount, favorites }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const catalog = useCatalog();
  const [first, last] = [from, until].map((date) => formatDate(date, DAY_AND_MONTH));
  const dates = from === until ? first : t('recap.dates', { first, last });
  const wineries = favorites.map((winery) => ({
    ...winery,
    website: catalog?.providerById.get(winery.wineryId)?.website,
  }));

  function share() {
    const title = t('recap.shareTitle', { dates });
    const paragraphs = wineries.map(({ wineryName, website, ratings }) => {
      const wines = ratings.map(({ wine, stars }) =>
        joinFacts(wineTitle(wine), t('stars.count', { count: stars })),
      );
      return [wineryName, ...wines, website].filter(Boolean).join('\n');
    });
    offerText({ title, text: [title, ...paragraphs].join('\n\n') });
  }

  return (
    <Card role="group" aria-label={t('recap.label', { dates })} style={styles.card}>
      <Row style={styles.head}>
        <Stack grow gap="none">
          <Text variant="eyebrow" color="amberInk">
            {t(wineries.length ? 'recap.loved' : 'recap.title')}
          </Text>
          <Text variant="heading" level={2}>
            {dates}
          </Text>
          <Text variant="caption" color="softInk">
            {joinFacts(t('recap.wineries', { count: wineryCount }), t('recap.wines', { count: wineCount }))}
          </Text>
        </Stack>
        {wineries.length > 0 && (
          <IconButton icon="share-outline" label={t('recap.share')} onPress={share} style={styles.share} />
        )}
      </Row>
      {wineries.map((winery) => (
        <Favorites key={winery.wineryId} {...winery} />
      ))}
      {!wineries.length && <Text color="softInk">{t('recap.noFavorites')}</Text>}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.inset },
  head: { alignItems: 'flex-start' },
  share: { margin: -SPACE.sm },
  winery: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.firmLine },
  website: { marginVertical: -SPACE.md, marginRight: -SPACE.sm },
}));
