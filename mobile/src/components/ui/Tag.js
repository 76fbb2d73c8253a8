import { RADIUS, SPACE, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';

/** A small label that cannot be pressed. */
export function Tag({ title, tone = 'neutral', icon, style }) {
  const { ink, wash } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: useColors()[wash] }, style]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="caption" color={ink} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

const styles = {
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.thumb,
  },
  title: { flexShrink: 1 },
};
