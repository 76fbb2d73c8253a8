import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineTitle } from '#core/catalog/catalog.js';
import { suits } from '#core/taste/bands.js';
import { RADIUS, useColors } from '../../theme';
import { MatchLine } from '../match/MatchLine';
import { Card, Row, Text } from '../ui';
import { ScoreBreakdown, BreakdownLine } from './ScoreBreakdown';

/** How much of a winery's list suits me, and the mean that is its score. `ranked` is [{ wine, match }], best first. */
export function WineryMatch({ match: { score, band }, ranked }) {
  const { t } = useTranslation('match');
  const colors = useColors();
  const scored = ranked.filter((entry) => entry.match);
  const suited = scored.filter((entry) => suits(entry.match)).length;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading" level={2}>
          {t('winery.suited', { count: suited, total: ranked.length })}
        </Text>
        <MatchLine match={{ band }} />
      </Row>
      <Row aria-hidden style={styles.bars}>
        {ranked.map((entry) => (
          <View
            key={entry.wine.id}
            style={[styles.bar, { backgroundColor: suits(entry.match) ? colors.claret : colors.line }]}
          />
        ))}
      </Row>
      <ScoreBreakdown note={t('breakdown.wineryNote')}>
        {scored.map((entry) => (
          <BreakdownLine
            key={entry.wine.id}
            name={wineTitle(entry.wine)}
            value={t('score', { score: entry.match.score })}
          />
        ))}
        <BreakdownLine
          total
          name={t('breakdown.mean', { count: scored.length })}
          value={t('score', { score })}
        />
      </ScoreBreakdown>
    </Card>
  );
}

const styles = { bars: { gap: 3 }, bar: { flex: 1, height: 8, borderRadius: RADIUS.pill } };
