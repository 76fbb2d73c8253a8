import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../lib/announce';
import { BAR_FONT_SCALE, GUTTER, SPACE, themedStyles } from '../../theme';
import { Icon, MaxFontScale, Row, Text } from '../ui';

/** Puts the Offline banner above its children, which then no longer reach the status bar. */
export function OfflineFrame({ offline, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(offline && t('offline.title'));
  return (
    <>
      {offline && (
        <MaxFontScale value={BAR_FONT_SCALE}>
          <Row role="alert" style={[styles.banner, { paddingTop: insets.top + SPACE.sm }]}>
            <Icon name="cloud-offline" size={16} color="amberInk" />
            <Text variant="label" color="amberInk">
              {t('offline.title')}
            </Text>
            <Text variant="caption" style={styles.detail}>
              {t('offline.detail')}
            </Text>
          </Row>
        </MaxFontScale>
      )}
      <SafeAreaInsetsContext value={offline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.amberLine,
    backgroundColor: colors.amberWash,
  },
  detail: { flexShrink: 1 },
}));
