import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useColors, useTextScale } from '../../theme';
import { Row, Stack, Text } from '../ui';
import { BAND_SHAPES } from './bandShapes';

const MAX_MARK_SCALE = 1.5;

export function BandMark({ band, size = 13 }) {
  const side = size * useTextScale(MAX_MARK_SCALE);
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24" aria-hidden>
      <Path d={BAND_SHAPES[band]} fill={useColors().band[band]} />
    </Svg>
  );
}

/** A match's band and its reason in words, whichever it has. */
export function MatchLine({ match }) {
  const { t } = useTranslation('match');
  const colors = useColors();
  if (!match?.band && !match?.reason) return null;
  return (
    <Stack gap="none">
      {match.band && (
        <Row gap="xs">
          <BandMark band={match.band} />
          <Text variant="label" color={colors.band[match.band]}>
            {t(`band.${match.band}`)}
          </Text>
        </Row>
      )}
      {match.reason && (
        <Text variant="caption" color="softInk">
          {t(match.reason.key, match.reason.values)}
        </Text>
      )}
    </Stack>
  );
}
