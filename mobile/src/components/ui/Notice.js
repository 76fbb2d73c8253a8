import { Platform } from 'react-native';
import { useAnnouncement } from '../../lib/announce';
import { RADIUS, SPACE, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';

/** A message in the flow of a screen, announced when it appears. Children are its buttons. */
export function Notice({ tone = 'info', icon, title, message, children, style }) {
  const { ink, wash, icon: usualIcon } = TONES[tone];
  useAnnouncement(Platform.OS === 'ios' && tone === 'danger' && [title, message].filter(Boolean).join('. '));
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[wash] }, style]}
    >
      <Icon name={icon ?? usualIcon} color={ink} style={styles.icon} />
      <Stack gap="xs" grow>
        {Boolean(title) && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {children && <Row wrap>{children}</Row>}
      </Stack>
    </Row>
  );
}

/** A failed request's message, or nothing. */
export const Failure = ({ error }) => (error ? <Notice tone="danger" message={error.message} /> : null);

const styles = {
  notice: { alignItems: 'flex-start', padding: SPACE.md, borderRadius: RADIUS.control },
  icon: { marginTop: 1 },
};
