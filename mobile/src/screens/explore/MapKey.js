import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/explore/Banner';
import { Legend } from '../../components/explore/Legend';

/** The map's legend or, for someone with no palate yet, a link to the quiz. */
export function MapKey({ personalized }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  if (personalized) return <Legend />;
  return (
    <Banner
      floating
      icon="wine-outline"
      message={t('invitation')}
      action={t('takeQuiz')}
      onPress={() => navigation.navigate('Onboarding', { then: 'back' })}
    />
  );
}
