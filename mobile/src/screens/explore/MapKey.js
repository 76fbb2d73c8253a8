import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/explore/Banner';
import { Legend } from '../../components/explore/Legend';
import { useUser } from '../../stores/session';

/** The map's legend or, for someone with no palate yet, a link to the quiz. */
export function MapKey({ personalized }) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const user = useUser();
  if (personalized) return <Legend />;
  return (
    <Banner
      floating
      icon="wine-outline"
      message={t('map.invitation')}
      action={t('map.takeQuiz')}
      onPress={() => navigation.navigate(user ? 'Onboarding' : 'SignIn', { then: 'back' })}
    />
  );
}
