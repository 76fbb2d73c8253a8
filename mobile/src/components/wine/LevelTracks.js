// A wine's five attributes, each on a track of five stops, with my own level laid over it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, themedStyles, useIsCramped, useTextScale } from '../../theme';
import { levelName } from '../taste/wording';
import { Row, Stack, Text } from '../ui';

const STOPS = [1, 2, 3, 4, 5];
const RING = 22;
const NAME_WIDTH = 100;
const APART_WIDTH = 52;

const along = (steps) => `${(steps / (STOPS.length - 1)) * 100}%`;

function Track({ level, wanted, gap, estimated }) {
  const styles = useStyles();
  const at = (stop, mark, key) => (
    <View key={key} style={[styles.offset, { left: along(stop - 1) }]}>
      <View style={mark} />
    </View>
  );
  return (
    <View style={styles.track}>
      <View style={styles.rail} />
      {gap > 0 && (
        <View style={[styles.gap, { left: along(Math.min(level, wanted) - 1), width: along(gap) }]} />
      )}
      {STOPS.map((stop) => at(stop, styles.stop, stop))}
      {wanted !== null && at(wanted, styles.mine)}
      {level !== null && at(level, [styles.wine, estimated && styles.estimated])}
    </View>
  );
}

function Level({ attribute, compared, ...levels }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const scale = useTextScale();
  const cramped = useIsCramped();
  const { level, wanted, gap, estimated } = levels;
  const name = t(`attribute.${attribute}`);
  const word = level === null ? t('levels.unknown') : levelName(attribute, level);
  const spoken = [
    t(level === null ? 'levels.spokenUnknown' : 'levels.spoken', { name, word, level }),
    estimated && t('levels.estimated'),
    wanted !== null && t('levels.spokenMine', { wanted }),
  ];
  return (
    <Row wrap gap="md" accessible role="img" aria-label={spoken.filter(Boolean).join(', ')}>
      <Stack gap="none" style={{ width: cramped ? '100%' : NAME_WIDTH * scale }}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="softInk">
          {estimated ? t('levels.wordEstimated', { word }) : word}
        </Text>
      </Stack>
      <Track {...levels} />
      {compared && (
        <Text
          variant="caption"
          color={gap === 0 ? 'claretInk' : 'softInk'}
          tabular
          style={[styles.apart, { width: APART_WIDTH * scale }]}
        >
          {gap !== null && t('levels.apart', { count: gap })}
        </Text>
      )}
    </Row>
  );
}

function Key({ mark, title }) {
  return (
    <Row gap="xs">
      <View style={mark} />
      <Text variant="caption" color="softInk">
        {title}
      </Text>
    </Row>
  );
}

/** `levels` comes from `compareLevels`. */
export function LevelTracks({ levels, varietal }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const compared = levels.some(({ wanted }) => wanted !== null);
  return (
    <Stack>
      {compared && (
        <Row gap="lg" wrap aria-hidden>
          <Key mark={styles.wine} title={t('levels.thisWine')} />
          <Key mark={[styles.mine, styles.small]} title={t('levels.yourTaste')} />
        </Row>
      )}
      {levels.map((level) => (
        <Level key={level.attribute} compared={compared} {...level} />
      ))}
      {levels.some(({ estimated }) => estimated) && (
        <Text variant="caption" color="faintInk">
          {t('levels.estimatedNote', { varietal })}
        </Text>
      )}
    </Stack>
  );
}

const disc = (size) => ({ width: size, height: size, borderRadius: RADIUS.pill });

const useStyles = themedStyles(({ colors }) => ({
  apart: { textAlign: 'right' },
  track: { flex: 1, height: RING, marginHorizontal: RING / 2, justifyContent: 'center' },
  rail: { height: 2, backgroundColor: colors.line },
  gap: { position: 'absolute', height: 4, backgroundColor: colors.claret, opacity: 0.35 },
  offset: {
    position: 'absolute',
    ...disc(RING),
    marginLeft: -RING / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stop: { ...disc(6), backgroundColor: colors.firmLine },
  wine: { ...disc(12), backgroundColor: colors.ink },
  estimated: { backgroundColor: colors.fieldLine },
  mine: { ...disc(RING), borderWidth: 2.5, borderColor: colors.claret, backgroundColor: colors.card },
  small: disc(15),
}));
