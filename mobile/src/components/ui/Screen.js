import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BAR_FONT_SCALE,
  DOCK_CLEARANCE,
  GUTTER,
  RADIUS,
  READING_WIDTH,
  SPACE,
  TARGET,
  themedStyles,
  useIsWideScreen,
  useTextScale,
  MAX_CONTENT_WIDTH,
} from '../../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { MaxFontScale, Text } from './Text';
import { ToastSlot } from './Toast';

const COVER_HEIGHT = 230;
// Actions that would leave the title less than this move to a line of their own.
const MIN_TITLE_WIDTH = 72;

const useIsTab = () => use(BottomTabBarHeightContext) !== undefined;

/** The room that scrolling content leaves below itself, for the home bar and, in a tab, the floating bar. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  return bottom + (useIsTab() ? DOCK_CLEARANCE : SPACE.xl);
}

/**
 * A page. Tabs get a large title; other screens get Back, or Close when `modal`. `cover` replaces the header
 * with a picture under floating buttons, until it has scrolled away. With `scroll={false}` the children fill the page and scroll themselves.
 */
export function Screen({
  title,
  subtitle,
  actions,
  cover,
  footer,
  modal,
  onBack,
  wide,
  scroll = true,
  scrollProps,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  const clearance = useBottomClearance();
  const titleWidth = MIN_TITLE_WIDTH * useTextScale();
  const isWide = useIsWideScreen();
  const [scrolledPast, setScrolledPast] = useState(false);
  const floating = Boolean(cover) && !scrolledPast;
  const noteScroll = ({ nativeEvent }) =>
    setScrolledPast(nativeEvent.contentOffset.y > (cover ? COVER_HEIGHT - TARGET - SPACE.md : 0));
  const column = [styles.column, { maxWidth: wide ? MAX_CONTENT_WIDTH : READING_WIDTH }];
  const leave =
    onBack ?? (() => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs')));

  const header = (
    <View
      pointerEvents="box-none"
      style={[
        styles.header,
        { paddingTop: insets.top + SPACE.sm },
        cover && styles.overCover,
        scrolledPast && styles.raised,
      ]}
    >
      <Row wrap pointerEvents="box-none" style={[column, styles.bar, !isTab && styles.barWithBack]}>
        {!isTab && (
          <IconButton
            icon={modal ? 'close' : 'chevron-back'}
            label={t(modal ? 'close' : 'back')}
            floating={floating}
            onPress={leave}
          />
        )}
        <Stack gap="none" style={[styles.titles, { flexBasis: titleWidth }]}>
          {Boolean(title) && !cover && (
            <Text variant={isTab ? 'title' : 'heading'} level={1} numberOfLines={2}>
              {title}
            </Text>
          )}
          {Boolean(title && cover) && scrolledPast && (
            <Text variant="subheading" numberOfLines={1} aria-hidden>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="softInk" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </Row>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <MaxFontScale value={BAR_FONT_SCALE}>{header}</MaxFontScale>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.scrolled}
          onScroll={noteScroll}
          scrollEventThrottle={50}
          {...scrollProps}
        >
          {cover && (
            <View
              style={[
                column,
                styles.cover,
                isWide && styles.wideCover,
                { height: COVER_HEIGHT + insets.top },
              ]}
            >
              {cover}
            </View>
          )}
          <View style={[column, styles.content, { paddingBottom: footer ? SPACE.xl : clearance }]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={[column, styles.filling]}>{children}</View>
      )}
      <ToastSlot clearance={footer ? 0 : clearance - SPACE.xl} />
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingBottom: SPACE.xs, borderBottomWidth: 1, borderColor: 'transparent' },
  raised: { borderColor: colors.line, backgroundColor: colors.page },
  overCover: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  bar: { minHeight: TARGET, alignContent: 'center', paddingHorizontal: GUTTER },
  barWithBack: { paddingLeft: SPACE.sm },
  titles: { flexGrow: 1, flexShrink: 1, pointerEvents: 'none' },
  actions: { flexWrap: 'wrap', maxWidth: '100%' },
  scrolled: { flexGrow: 1 },
  cover: { overflow: 'hidden', marginBottom: SPACE.xs },
  wideCover: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACE.md, gap: SPACE.xl },
  filling: { flex: 1 },
  footer: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
  footerContent: { paddingHorizontal: GUTTER, gap: SPACE.sm },
}));
