// The floating tab bar, with wine search raised in its center.
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tap, Text } from '../components/ui';
import { RADIUS, SPACE, themedStyles, useTheme } from '../theme';
import { TAB_ROUTES } from './routes';

const RAISED = 'Search';

export function Dock({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const styles = useStyles();

  const open = ({ key, name, params }) => {
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!defaultPrevented) navigation.navigate(name, params);
  };

  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      style={[styles.shelf, { bottom: Math.max(insets.bottom, SPACE.sm) }]}
    >
      <View style={styles.capsule}>
        <BlurView intensity={60} tint={dark ? 'dark' : 'light'} style={styles.frost}>
          <View style={styles.glass} />
        </BlurView>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { tab: icon, title } = TAB_ROUTES[index];
            const selected = state.index === index;
            const ink = selected ? 'amberInk' : 'softInk';
            const tab = {
              role: 'tab',
              label: t(title),
              'aria-selected': selected,
              onPress: () => open(route),
            };
            return route.name === RAISED ? (
              <Tap key={route.key} {...tab} haptic="press" style={styles.raised}>
                <Icon name={icon} size={24} color="onAmber" />
              </Tap>
            ) : (
              <Tap key={route.key} {...tab} style={styles.tab}>
                <Icon name={selected ? icon : `${icon}-outline`} size={23} color={ink} />
                <Text
                  variant="caption"
                  color={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.name}
                >
                  {t(title)}
                </Text>
              </Tap>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  shelf: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  capsule: { width: '94%', maxWidth: 440, borderRadius: 28, ...lift.mid },
  frost: { position: 'absolute', inset: 0, borderRadius: 28, overflow: 'hidden' },
  glass: {
    flex: 1,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.glass,
  },
  tabs: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', padding: 6 },
  tab: { minWidth: 62, minHeight: 50, alignItems: 'center', justifyContent: 'center' },
  name: { fontSize: 11 },
  raised: {
    width: 56,
    height: 56,
    marginTop: -24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.amber,
    ...lift.mid,
  },
}));
