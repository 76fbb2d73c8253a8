import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { GUTTER, RADIUS, SPACE, themedStyles } from '../../theme';
import { Button } from './Button';
import { Failure } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

/** In the platform's own modal, which holds focus and closes on Escape or Back. `footer` stays in view. */
export function Dialog({ visible, title, footer, onClose, children }) {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {/* On iOS a Surface is two layers, and the outer one would not get these size limits. */}
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Surface mode="flat" style={styles.content}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {children}
            </Surface>
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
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
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '92%',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: SPACE.lg },
  footer: { paddingHorizontal: 20, paddingVertical: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
}));
