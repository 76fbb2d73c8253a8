// The top of Home: the best-matching or highest-rated winery, the way to a palate, and two ways into the rest of the app.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InvitationBanner, WaitingBanner, WineryBanner } from '../../components/home/banners';
import { Shortcut } from '../../components/home/Shortcut';
import { Stack } from '../../components/ui';
import { useTasteProfile } from '../../data/palate';
import { useHasUnfinishedQuiz } from '../../stores/quizDrafts';
import { useUser } from '../../stores/session';
import { useIsCramped, useIsWideScreen } from '../../theme';

function Banner({ ranking }) {
  const navigation = useNavigation();
  const winery = ranking?.wineries[0];
  if (!winery) return <WaitingBanner />;
  return (
    <WineryBanner
      winery={winery}
      match={ranking.matches.forWinery(winery)}
      onPress={() => navigation.push('Winery', { id: winery.id })}
    />
  );
}

function Invitation({ ranking }) {
  const navigation = useNavigation();
  const user = useUser();
  const hasBegun = useHasUnfinishedQuiz();
  const { data: profile } = useTasteProfile();
  // A guest's invitation needs no ranking, so it does not wait for one.
  const isInvited = ranking ? !ranking.matches.personalized : !user && profile === null;
  if (!isInvited) return null;
  return (
    <InvitationBanner
      step={hasBegun ? 'resume' : 'quiz'}
      onAccept={() => navigation.navigate('Onboarding')}
      onSignIn={user ? undefined : () => navigation.navigate('SignIn')}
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
      <Stack grow={isWide}>
        <Invitation ranking={ranking} />
        <Stack style={isWide ? styles.filling : !cramped && styles.across}>
          {shortcut('guide', 'sparkles-outline', 'Guide')}
          {shortcut('services', 'bed-outline', 'Services')}
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = { across: { flexDirection: 'row' }, banner: { flex: 2 }, filling: { flexGrow: 1 } };
