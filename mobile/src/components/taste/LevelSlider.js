import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEVELS, MIDDLE_LEVEL } from '#core/taste/palate.js';
import { haptics } from '../../lib/haptics';
import { Slider } from '../../lib/Slider';
import { useColors, useIsCramped } from '../../theme';
import { Row, Tap, Text } from '../ui';
import { levelName } from './wording';

/**
 * One attribute from 1 to 5, with every stop named, or in large text numbered. While `value` is null the thumb
 * rests, grey, at `resting`.
 */
export function LevelSlider({ attribute, value, resting = MIDDLE_LEVEL, restingText, onChange }) {
  const { t } = useTranslation('taste');
  const colors = useColors();
  const cramped = useIsCramped();
  const name = levelName(attribute, value);

  function choose(level) {
    if (level === value) return;
    haptics.select();
    onChange(level);
  }

  return (
    <View>
      <View style={styles.track}>
        <View style={styles.overhang}>
          <Slider
            label={t(`attribute.${attribute}`)}
            value={value ?? resting}
            valueText={value === null ? (restingText ?? name) : t('level', { name, level: value })}
            min={LEVELS[0]}
            max={LEVELS.at(-1)}
            color={value === null ? colors.fieldLine : colors.amber}
            trackColor={colors.firmLine}
            onChange={choose}
          />
        </View>
      </View>
      {/* For the finger only: keyboards and screen readers get the same names from the slider. */}
      <Row gap="none" aria-hidden style={styles.stops}>
        {LEVELS.map((level) => (
          <Tap key={level} tabIndex={-1} haptic="select" onPress={() => onChange(level)} style={styles.stop}>
            <View
              style={[styles.tick, { backgroundColor: level === value ? colors.amber : colors.fieldLine }]}
            />
            <Text
              variant={level === value ? 'label' : 'caption'}
              color={level === value ? 'amberInk' : 'softInk'}
              centered
            >
              {cramped ? level : levelName(attribute, level)}
            </Text>
          </Tap>
        ))}
      </Row>
      {cramped && value !== null && (
        <Text variant="label" color="amberInk" centered aria-hidden>
          {name}
        </Text>
      )}
    </View>
  );
}

const styles = {
  // The thumb's center travels from the middle of the first name to the middle of the last.
  track: { paddingHorizontal: '10%' },
  overhang: { marginHorizontal: -15 },
  stops: { alignItems: 'stretch' },
  stop: { flex: 1, alignItems: 'center', gap: 4 },
  tick: { width: 2, height: 6, borderRadius: 1 },
};
