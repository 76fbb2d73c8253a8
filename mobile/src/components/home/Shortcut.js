import { SPACE, useIsCramped } from '../../theme';
import { Card, IconTile, Stack, Text } from '../ui';

export function Shortcut({ icon, title, caption, onPress }) {
  return (
    <Card
      onPress={onPress}
      style={!useIsCramped() && styles.sharing}
      contentStyle={[styles.card, caption && styles.roomy]}
    >
      <IconTile icon={icon} size={caption ? 52 : 38} />
      <Stack grow gap="none">
        <Text variant={caption ? 'subheading' : 'label'}>{title}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="softInk">
            {caption}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = {
  sharing: { flex: 1 },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm + 2, gap: SPACE.sm },
  roomy: { padding: SPACE.lg, gap: SPACE.lg },
};
