import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEVELS } from '#core/taste/palate.js';
import { SPACE, themedStyles, useIsCramped } from '../../theme';
import { Icon, Row, Stack, Tap, Text } from '../ui';
import { levelName } from './wording';

const placeOf = (level) => ({ left: `${((level - 1) / (LEVELS.length - 1)) * 100}%` });

/** What was said as a dot, and what ratings show as a ring, on one line. */
function Scale({ said, shown }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.line} />
      {LEVELS.map((level) => (
        <View key={level} style={[level === said ? styles.said : styles.stop, placeOf(level)]} />
      ))}
      {shown !== null && <View style={[styles.shown, placeOf(shown)]} />}
    </View>
  );
}

/** One line of a list of answers, which opens that answer for editing. */
export function AnswerRow({ picture, name, answer, note, first, onPress, children }) {
  const styles = useStyles();
  return (
    <Tap pressedScale={0.985} onPress={onPress} style={[styles.row, !first && styles.ruled]}>
      {picture}
      <Stack grow gap="none">
        <Text variant="caption" color="softInk">
          {name}
        </Text>
        <Text variant="strong">{answer}</Text>
        {Boolean(note) && (
          <Text variant="caption" color="infoInk">
            {note}
          </Text>
        )}
      </Stack>
      {children}
      <Icon name="chevron-forward" size={18} color="faintInk" />
    </Tap>
  );
}

export function LevelRow({ attribute, said, shown, ...row }) {
  const { t } = useTranslation('taste');
  return (
    <AnswerRow
      name={t(`attribute.${attribute}`)}
      answer={levelName(attribute, said)}
      note={shown !== null && t('palate.ratingsShow', { name: levelName(attribute, Math.round(shown)) })}
      {...row}
    >
      {!useIsCramped() && <Scale said={said} shown={shown} />}
    </AnswerRow>
  );
}

/** The key to the chart and to the scales. */
export function Legend({ lovedCount, saidLabel }) {
  const { t } = useTranslation('taste');
  const styles = useStyles();
  const entries = { said: saidLabel ?? t('palate.said'), shown: t('palate.shown', { count: lovedCount }) };
  return (
    <Row wrap gap="lg" style={styles.legend}>
      {Object.entries(entries).map(([mark, meaning]) => (
        <Row key={mark} style={styles.shrinking}>
          <View style={[styles[mark], styles.inLegend]} />
          <Text variant="caption" color="softInk" style={styles.shrinking}>
            {meaning}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const disc = (size) => ({
  position: 'absolute',
  width: size,
  height: size,
  marginLeft: -size / 2,
  borderRadius: size,
});

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  scale: { width: '34%', height: 22, marginHorizontal: SPACE.sm, justifyContent: 'center' },
  line: { height: 2, backgroundColor: colors.line },
  stop: { ...disc(6), backgroundColor: colors.firmLine },
  said: { ...disc(12), backgroundColor: colors.claret },
  shown: { ...disc(20), borderWidth: 2, borderStyle: 'dashed', borderColor: colors.infoInk },
  legend: { justifyContent: 'center', rowGap: SPACE.xs },
  shrinking: { flexShrink: 1 },
  inLegend: { position: 'relative', marginLeft: 0 },
}));
