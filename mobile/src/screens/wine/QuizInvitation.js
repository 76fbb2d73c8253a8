import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../components/ui';
import { useTasteProfile } from '../../data/palate';

/** Stands where a match would be, for someone with no palate yet. */
export function QuizInvitation({ title, caption }) {
  const navigation = useNavigation();
  if (useTasteProfile().isLoading) return null;
  return (
    <RowCard
      icon="color-wand-outline"
      title={title}
      caption={caption}
      onPress={() => navigation.navigate('Onboarding', { then: 'back' })}
    />
  );
}
