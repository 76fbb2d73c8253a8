// Sign-in and the quiz end at Home, or, when opened with `then: 'back'`, where they began.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useUser } from '../../stores/session';

export function useFinishFlow() {
  const navigation = useNavigation();
  const { params } = useRoute();
  return () => (params?.then === 'back' ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Home' }));
}

/** Wraps an action so that a guest is asked to sign in instead, and then returns to this screen. */
export function useSignedInAction() {
  const navigation = useNavigation();
  const user = useUser();
  return (action) => (user ? action : () => navigation.navigate('SignIn', { then: 'back' }));
}
