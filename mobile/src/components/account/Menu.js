import { SPACE, themedStyles } from '../../theme';
import { Card, Icon, IconTile, Stack, Tap, Text } from '../ui';

/** A titled card of rows, each { icon, title, caption?, onPress }. */
export function Menu({ title, rows }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Text variant="eyebrow" color="faintInk" level={2}>
        {title}
      </Text>
      <Card flush>
        {rows.map((row, index) => (
          <Tap
            key={row.title}
            pressedScale={0.985}
            onPress={row.onPress}
            style={[styles.row, index > 0 && styles.divided]}
          >
            <IconTile icon={row.icon} />
            <Stack grow gap="none">
              <Text variant="strong">{row.title}</Text>
              {Boolean(row.caption) && (
                <Text variant="caption" color="softInk">
                  {row.caption}
                </Text>
              )}
            </Stack>
            <Icon name="chevron-forward" size={18} color="faintInk" />
          </Tap>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    outlineOffset: -SPACE.xs,
  },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
}));
