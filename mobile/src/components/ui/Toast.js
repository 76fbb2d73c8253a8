import { Portal } from '@rn-primitives/portal';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { GUTTER, RADIUS, SPACE, TARGET, themedStyles } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';

const SHOWN_MS = 3200;
const SHOWN_WITH_ACTION_MS = 8000;

const useCurrentToast = create(() => ({ current: null }));
const dismiss = () => useCurrentToast.setState({ current: null });

/** Shows and announces a passing message. `action` is { title, onPress }, such as Undo. */
export const toast = (message, { tone = 'success', action } = {}) =>
  useCurrentToast.setState({ current: { message, tone, action } });

export function Toasts() {
  const { current } = useCurrentToast();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(dismiss, current.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  const act = () => {
    dismiss();
    current.action.onPress();
  };

  return (
    <Portal name="toast">
      <View role="status" style={[styles.layer, { top: top + TARGET + SPACE.lg }]} pointerEvents="box-none">
        {current && (
          <Row gap="md" style={styles.toast} pointerEvents={current.action ? 'auto' : 'none'}>
            <Icon name={TONES[current.tone].icon} color={TONES[current.tone].ink} />
            <Text variant="label" style={styles.message}>
              {current.message}
            </Text>
            {current.action && <Button compact variant="quiet" title={current.action.title} onPress={act} />}
          </Row>
        )}
      </View>
    </Portal>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  layer: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center' },
  toast: {
    minHeight: 52,
    maxWidth: 480,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
    ...lift.high,
  },
  message: { flexShrink: 1 },
}));
