import { RADIUS, SPACE, themedStyles, useIsWideScreen } from '../../theme';
import { Icon, Segments, Stack, Tap, Text } from '../ui';

/** Chooses among [{ value, title, icon }]: a sidebar on a wide screen, segments on a phone. */
export function SectionMenu({ label, options, value, onChange }) {
  const styles = useStyles();
  if (!useIsWideScreen()) {
    const plain = options.map((option) => ({ ...option, icon: undefined }));
    return <Segments label={label} options={plain} value={value} onChange={onChange} />;
  }
  return (
    <Stack gap="xs" role="radiogroup" aria-label={label} style={styles.sidebar}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'amberInk' : 'softInk';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            pressedScale={0.985}
            onPress={() => onChange(option.value)}
            style={[styles.item, chosen && styles.chosen]}
          >
            <Icon name={option.icon} color={ink} />
            <Text variant="strong" color={ink} style={styles.title}>
              {option.title}
            </Text>
          </Tap>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sidebar: { width: 190 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.amberWash, borderColor: colors.amberLine },
  title: { flexShrink: 1 },
}));
