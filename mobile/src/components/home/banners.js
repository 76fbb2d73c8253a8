// The picture that opens Home, with its words on a plate so that they read over any photo.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTier, joinFacts } from '../../lib/format';
import { RADIUS, SPACE, themedStyles, useIsWideScreen } from '../../theme';
import { ProviderArt } from '../catalog/ProviderArt';
import { MatchLine } from '../match/MatchLine';
import { Button, Card, Icon, Row, Stack, Text } from '../ui';

const VALLEY = { id: 'napa valley' };

function Frame({ provider = VALLEY, onPress, children }) {
  const styles = useStyles();
  const isWide = useIsWideScreen();
  return (
    <Card
      flush
      onPress={onPress}
      style={isWide && styles.filling}
      contentStyle={[styles.frame, isWide && styles.wideFrame]}
    >
      <View style={StyleSheet.absoluteFill}>
        <ProviderArt provider={provider} />
      </View>
      {children && <View style={[styles.plate, isWide && styles.widePlate]}>{children}</View>}
    </Card>
  );
}

export function WaitingBanner() {
  return <Frame />;
}

/** With no `match`, the winery is the crowd's favorite. */
export function WineryBanner({ winery, match, onPress }) {
  const { t } = useTranslation('home');
  const { isGroup, offering, reason } = match ?? {};
  return (
    <Frame provider={winery} onPress={onPress}>
      <Row>
        <Stack grow gap="none">
          <Text variant="eyebrow" color="softInk">
            {t(isGroup ? 'banner.bestForGroup' : match ? 'banner.best' : 'banner.topRated')}
          </Text>
          <Text variant="heading">{winery.name}</Text>
          <Text variant="caption" color="softInk">
            {joinFacts(
              winery.town,
              formatTier(winery.priceTier),
              isGroup ? offering?.title : reason && t(reason.key, reason.values),
            )}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="faintInk" />
      </Row>
      {isGroup && <MatchLine match={match} />}
    </Frame>
  );
}

/** `step` is what the person must do next to get a profile: 'quiz' or 'resume'. `onSignIn` is for a guest. */
export function InvitationBanner({ step, onAccept, onSignIn }) {
  const { t } = useTranslation('home');
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading" level={2}>
          {t('banner.invitation')}
        </Text>
        <Text color="softInk">{t('banner.promise')}</Text>
      </Stack>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          title={t(`banner.${step}`)}
          onPress={onAccept}
          style={{ flexGrow: 1 }}
        />
        {onSignIn && <Button compact variant="quiet" title={t('banner.signIn')} onPress={onSignIn} />}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { minHeight: 224, justifyContent: 'flex-end', padding: SPACE.sm, paddingTop: 128 },
  filling: { flexGrow: 1 },
  wideFrame: { minHeight: 280, padding: SPACE.lg, paddingTop: SPACE.lg },
  plate: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.card },
  widePlate: { width: 340, padding: SPACE.lg },
}));
