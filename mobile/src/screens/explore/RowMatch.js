import { useTranslation } from 'react-i18next';
import { suits } from '#core/taste/bands.js';
import { MatchLine, TasterBadges } from '../../components/match/MatchLine';
import { poursInWords } from '../../components/match/wording';
import { Row, Text } from '../../components/ui';

function Line({ words, children }) {
  return (
    <Row wrap style={styles.line}>
      {children}
      <Text variant="caption" color="softInk" style={styles.words}>
        {words}
      </Text>
    </Row>
  );
}

/** Who a row suits, one line a person, with what its tasting would pour them. */
export function RowMatch({ match, tastingMatch }) {
  const { t } = useTranslation('match');
  if (!match) return null;
  if (match.isGroup)
    return match.tasters.map((taster) => (
      <Line key={taster.id} words={poursInWords(taster)}>
        <TasterBadges tasters={[{ ...taster, pours: undefined }]} />
      </Line>
    ));
  const [me] = tastingMatch?.tasters ?? [];
  const { reason } = tastingMatch ?? match;
  return (
    <Line words={suits(me) ? poursInWords(me) : reason && t(reason.key, reason.values)}>
      <MatchLine match={{ ...match, reason: undefined }} />
    </Line>
  );
}

const styles = { line: { rowGap: 0 }, words: { flexShrink: 1 } };
