import { useTranslation } from 'react-i18next';
import { formatDuration, formatPrice, joinFacts } from '../../lib/format';
import { SPACE, themedStyles, WINE_COLORS } from '../../theme';
import { TastingMatch } from '../match/TastingMatch';
import { Button, Card, FoldingRow, Icon, Row, Stack, Tag, Tap, Text } from '../ui';

const MAX_GLASSES = 6;

function Glasses({ wines }) {
  const { t } = useTranslation('wine');
  return (
    <Row wrap>
      <Row gap="none">
        {wines.slice(0, MAX_GLASSES).map((wine) => (
          <Icon key={wine.id} name="wine" size={16} color={WINE_COLORS[wine.style]} />
        ))}
      </Row>
      <Text variant="caption" color="softInk">
        {t('tasting.wines', { count: wines.length })}
      </Text>
    </Row>
  );
}

/** One of `tastingsAt`: an offering with what it pours, its price and its own Book button. Children follow the price. */
export function TastingCard({ offering, wines, match, best, offline, onOpen, onBook, children }) {
  const { t } = useTranslation('wine');
  const styles = useStyles();
  const { title, tastingType, durationMin, maxParty, description, exclusive, instantBook } = offering;
  return (
    <Card style={best && styles.best}>
      <Tap pressedScale={0.985} onPress={onOpen} style={styles.summary}>
        {(best || exclusive) && (
          <Row wrap>
            {best && (
              <Tag tone="claret" icon="wine" title={t(match.isGroup ? 'match:group.best' : 'tasting.best')} />
            )}
            {exclusive && <Tag tone="amber" icon="sparkles" title={t('exclusive')} />}
          </Row>
        )}
        <Row>
          <Stack grow gap="none">
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="softInk">
              {joinFacts(
                tastingType && t(`tastingType.${tastingType}`),
                formatDuration(durationMin),
                t('tasting.upTo', { count: maxParty }),
              )}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} color="faintInk" />
        </Row>
        {Boolean(description) && (
          <Text color="softInk" numberOfLines={2}>
            {description}
          </Text>
        )}
        {wines.length > 0 && <Glasses wines={wines} />}
        <TastingMatch match={match} />
      </Tap>
      <FoldingRow style={styles.foot}>
        <Stack grow gap="none">
          <Text variant="strong">{formatPrice(offering)}</Text>
          <Text variant="caption" color="softInk">
            {t(instantBook ? 'tasting.instant' : 'tasting.onRequest')}
          </Text>
          {children}
        </Stack>
        <Button
          compact
          variant="secondary"
          title={t('book')}
          label={t('tasting.book', { title })}
          disabled={offline}
          onPress={onBook}
          style={styles.book}
        />
      </FoldingRow>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  best: { borderColor: colors.claret },
  summary: { gap: SPACE.sm },
  foot: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.hairline },
  book: { minWidth: 88 },
}));
