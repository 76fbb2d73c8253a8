// The top of Home: the best-matching winery, or the way to get one, beside two ways into the rest of the app.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InvitationBanner, WaitingBanner, WineryBanner } from '../../components/home/banners';
import { Shortcut } from '../../components/home/Shortcut';
import { Stack } from '../../components/ui';
import { useHasUnfinishedQuiz } from '../../stores/quizDrafts';
import { useUser } from '../../stores/session';
import { useIsCramped, useIsWideScreen } from '../../theme';

function Banner({ ranking }) {
  const navigation = useNavigation();
  const user = useUser();
  const hasBegun = useHasUnfinishedQuiz();
  if (!user) return <InvitationBanner step="signIn" onAccept={() => navigation.navigate('SignIn')} />;
  if (!ranking) return <WaitingBanner />;

  const { wineries, matches } = ranking;
  if (!matches.personalized)
    return (
      <InvitationBanner
        step={hasBegun ? 'resume' : 'quiz'}
        onAccept={() => navigation.navigate('Onboarding')}
      />
    );
  const match = wineries.length > 0 && matches.forWinery(wineries[0]);
  if (!match) return <WaitingBanner />;
  return (
    <WineryBanner
      winery={wineries[0]}
      match={match}
      isGroup={matches.isGroup}
      onPress={() => navigation.push('Winery', { id: wineries[0].id })}
    />
  );
}

export function Hero({ ranking }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isWide = useIsWideScreen();
  const cramped = useIsCramped();
  const shortcut = (name, icon, screen) => (
    <Shortcut
      icon={icon}
      title={t(`shortcuts.${name}.title`)}
      caption={isWide && t(`shortcuts.${name}.caption`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Stack style={isWide && styles.across}>
      <Stack style={isWide && styles.banner}>
        <Banner ranking={ranking} />
      </Stack>
      <Stack grow={isWide} style={!isWide && !cramped && styles.across}>
        {shortcut('guide', 'sparkles-outline', 'Guide')}
        {shortcut('services', 'bed-outline', 'Services')}
      </Stack>
    </Stack>
  );
}

const styles = { across: { flexDirection: 'row' }, banner: { flex: 2 } };
