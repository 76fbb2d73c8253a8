import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACE, themedStyles } from '../../theme';
import { Button } from './Button';
import { Failure } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_WIDTH = 440;
export const MODAL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** Paper's dialog in the platform's modal, which holds focus and closes on Escape or Back. `footer` stays in view. */
export function Dialog({ visible, title, footer, onClose, children }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Limits are in points: on iOS Paper's surface is two layers, and a percentage would be of the wrong one.
  const [height, setHeight] = useState(window.height);
  const size = {
    width: Math.min(MAX_WIDTH, window.width - 2 * Math.max(left, right, GUTTER)),
    maxHeight: height - top - bottom - 2 * SPACE.xl,
  };
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <PaperDialog visible dismissable={false} style={[styles.dialog, size]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {children}
            </ScrollView>
            {footer && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  message,
  confirmTitle,
  cancelTitle,
  danger,
  busy,
  disabled,
  error,
  onConfirm,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      {Boolean(message) && <Text color="softInk">{message}</Text>}
      {children}
      <Failure error={error} />
      <Stack gap="sm">
        <Button
          variant={danger ? 'danger' : 'primary'}
          title={confirmTitle}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button variant="secondary" title={cancelTitle ?? t('notNow')} onPress={dialog.onClose} />
      </Stack>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, borderRadius: RADIUS.sheet },
  scroll: { marginTop: 0 },
  content: { padding: 20, gap: SPACE.lg },
  footer: { paddingHorizontal: 20, paddingVertical: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
}));
