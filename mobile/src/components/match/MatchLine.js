import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useColors, useTextScale } from '../../theme';
import { Row, Stack, Text } from '../ui';
import { BAND_SHAPES, WARNING_SHAPE } from './bandShapes';
import { poursInWords, tasterName, verdictName } from './wording';

const MAX_MARK_SCALE = 1.5;

export function BandMark({ band, warning, size = 13 }) {
  const side = size * useTextScale(MAX_MARK_SCALE);
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24" aria-hidden>
      <Path d={warning ? WARNING_SHAPE : BAND_SHAPES[band]} fill={useColors().band[band]} />
    </Svg>
  );
}

function Badge({ match, title = verdictName(match) }) {
  return (
    <Row gap="xs">
      <BandMark band={match.band} warning={match.warning} />
      <Text variant="label" color={useColors().band[match.band]} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

/** One labeled badge a person, with what they would be poured if the match is a tasting's. */
export function TasterBadges({ tasters }) {
  const { t } = useTranslation('match');
  return (
    <Stack gap="xs" style={styles.whole}>
      {tasters.map((taster) => (
        <Stack key={taster.id} gap="none">
          <Badge
            match={taster}
            title={t('group.badge', { name: tasterName(taster), verdict: verdictName(taster) })}
          />
          {taster.pours && (
            <Text variant="caption" color="softInk">
              {poursInWords(taster)}
            </Text>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

/** A match's band and its reason in words, whichever it has; for a group, a badge for each of them. */
export function MatchLine({ match }) {
  const { t } = useTranslation('match');
  if (!match?.band && !match?.reason) return null;
  return (
    <Stack gap="none" style={styles.whole}>
      {match.isGroup && <TasterBadges tasters={match.tasters} />}
      {!match.isGroup && match.band && <Badge match={match} />}
      {!match.isGroup && match.reason && (
        <Text variant="caption" color="softInk">
          {t(match.reason.key, match.reason.values)}
        </Text>
      )}
      {match.listed === false && (
        <Text variant="caption" color="faintInk">
          {t('unlisted')}
        </Text>
      )}
    </Stack>
  );
}

const styles = { whole: { maxWidth: '100%' }, title: { flexShrink: 1 } };
