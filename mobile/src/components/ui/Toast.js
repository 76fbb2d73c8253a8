import { useIsFocused } from '@react-navigation/native';
import { Portal, PortalHost } from '@rn-primitives/portal';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { GUTTER, RADIUS, SPACE, themedStyles } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';

const HOST = 'toasts';
const SHOWN_MS = 3200;
const SHOWN_WITH_ACTION_MS = 8000;
const AT_ONCE = { animation: { scale: 0 } };

const useCurrentToast = create(() => ({ current: null }));
const dismiss = () => useCurrentToast.setState({ current: null });

/** Shows and announces a brief message. `action` is { title, onPress }, such as Undo. */
export const toast = (message, { tone = 'success', action } = {}) =>
  useCurrentToast.setState({ current: { message, tone, action } });

/** Where the screen in view shows a toast. It takes room of its own, so it covers nothing, and leaves `clearance` below. */
export function ToastSlot({ clearance }) {
  const isShown = useCurrentToast(({ current }) => Boolean(current));
  return (
    useIsFocused() && (
      <View aria-live="polite" style={isShown && { paddingBottom: clearance }}>
        <PortalHost name={HOST} />
      </View>
    )
  );
}

export function Toasts() {
  const { current } = useCurrentToast();
  const styles = useStyles();

  // Not Snackbar's own timer, which would start again on each screen that the toast follows to.
  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(dismiss, current.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);
  if (!current) return null;

  const { message, tone, action } = current;
  const act = () => {
    dismiss();
    action.onPress();
  };
  return (
    <Portal name="toast" hostName={HOST}>
      <Snackbar
        visible
        duration={Infinity}
        onDismiss={dismiss}
        theme={AT_ONCE}
        elevation={0}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
        contentStyle={styles.content}
      >
        <Row gap="md">
          <Icon name={TONES[tone].icon} color={TONES[tone].ink} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
          {action && <Button compact variant="quiet" title={action.title} onPress={act} />}
        </Row>
      </Snackbar>
    </Portal>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  wrapper: { position: 'relative', maxWidth: 512, alignSelf: 'center', paddingBottom: 0 },
  toast: {
    marginHorizontal: GUTTER,
    minHeight: 52,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
    ...lift.mid,
  },
  content: { justifyContent: 'center', marginVertical: SPACE.xs },
  message: { flex: 1 },
}));
