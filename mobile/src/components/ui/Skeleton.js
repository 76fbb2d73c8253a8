import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../lib/motion';
import { RADIUS, SPACE, useColors } from '../../theme';
import { useShelfCardWidth } from './Shelf';

const BREATH_MS = 600;
const SHAPES = {
  rows: { count: 4, block: { height: 86 } },
  row: { count: 1, block: { height: 86 } },
  shelf: { count: 6, block: { height: 200 }, flow: { flexDirection: 'row' } },
};

/** Blocks in the shape of what is loading: 'rows', 'row' or 'shelf'. */
export function Skeleton({ shape = 'rows' }) {
  const { t } = useTranslation();
  const colors = useColors();
  const cardWidth = useShelfCardWidth();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: BREATH_MS, useNativeDriver: NATIVE_DRIVER });
    const breathing = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    breathing.start();
    return () => breathing.stop();
  }, [opacity, still]);

  const { count, block, flow } = SHAPES[shape];
  return (
    <Animated.View role="progressbar" aria-label={t('loading')} style={[styles.blocks, flow, { opacity }]}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            block,
            flow && { width: cardWidth },
            { borderRadius: RADIUS.card, backgroundColor: colors.pressed },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = { blocks: { gap: SPACE.md, overflow: 'hidden' } };
