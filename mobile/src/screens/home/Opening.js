// The top of Home: the best-matching winery, or the way to get one, beside two ways into the rest of the app.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InvitationBanner, WaitingBanner, WineryBanner } from '../../components/home/banners';
import { Shortcut } from '../../components/home/Shortcut';
import { Stack } from '../../components/ui';
import { useHasUnfinishedQuiz } from '../../stores/palate';
import { useUser } from '../../stores/session';
import { useIsCramped, useIsDesk } from '../../theme';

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

export function Opening({ ranking }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const cramped = useIsCramped();
  const shortcut = (name, icon, screen) => (
    <Shortcut
      icon={icon}
      title={t(`shortcuts.${name}.title`)}
      caption={isDesk && t(`shortcuts.${name}.caption`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Stack style={isDesk && styles.across}>
      <Stack style={isDesk && styles.banner}>
        <Banner ranking={ranking} />
      </Stack>
      <Stack grow={isDesk} style={!isDesk && !cramped && styles.across}>
        {shortcut('guide', 'sparkles-outline', 'Guide')}
        {shortcut('services', 'bed-outline', 'Services')}
      </Stack>
    </Stack>
  );
}

const styles = { across: { flexDirection: 'row' }, banner: { flex: 2 } };
