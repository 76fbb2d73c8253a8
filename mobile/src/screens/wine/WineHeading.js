import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { BandMark } from '../../components/match/MatchLine';
import { Icon, Stack, Tap, Text } from '../../components/ui';
import { Figure, FigureStrip } from '../../components/wine/FigureStrip';
import { useWineFigures } from '../../data/crowd';
import { joinFacts } from '../../lib/format';
import { SPACE, useColors } from '../../theme';

function CrowdFigure({ wine }) {
  const { t } = useTranslation('wine');
  const { data, error } = useWineFigures(wine.id);
  if (!data) return <Figure value={t('none')} caption={t(error ? 'crowd.unavailable' : 'loading')} />;
  const { averageStars, ratingCount: count } = data;
  if (averageStars === null) return <Figure value={t('none')} caption={t('crowd.tooFew')} />;
  return (
    <Figure
      mark={<Icon name="star" size={16} color="amber" />}
      value={t('crowd.average', { averageStars })}
      caption={t('crowd.count', { count })}
    />
  );
}

/** What the wine is, who makes it, and its three figures. `winery` and `match` may be missing. */
export function WineHeading({ wine, winery, match, children }) {
  const { t } = useTranslation('wine');
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="eyebrow" color="softInk">
          {joinFacts(wine.varietal, winery?.appellation)}
        </Text>
        <Text variant="title" level={1}>
          {wineTitle(wine)}
        </Text>
        {winery ? (
          <Tap
            role="link"
            onPress={() => navigation.push('Winery', { id: winery.id })}
            style={styles.producer}
          >
            <Text variant="strong" color="amberInk" style={styles.name}>
              {wine.producer}
            </Text>
            <Icon name="chevron-forward" size={16} color="amberInk" />
          </Tap>
        ) : (
          <Text variant="strong" color="softInk">
            {wine.producer}
          </Text>
        )}
      </Stack>
      <FigureStrip>
        <Figure value={wine.vintage ?? t('wine.noVintage')} caption={t(`wine.kind.${wine.style}`)} />
        <CrowdFigure wine={wine} />
        {match && (
          <Figure
            mark={<BandMark band={match.band} warning={match.warning} size={15} />}
            color={colors.band[match.band]}
            value={match.warning ? t(`match:warning.${match.warning}`) : t(`match:shortBand.${match.band}`)}
            caption={t('wine.forYou')}
            worded
          />
        )}
      </FigureStrip>
      {children}
    </Stack>
  );
}

const styles = {
  producer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginVertical: -SPACE.sm,
    paddingVertical: SPACE.sm,
    gap: 2,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
};
