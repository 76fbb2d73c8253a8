// Sign-in and the quiz end at Home, or, when opened with `then: 'back'`, where they began.
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useUser } from '../../stores/session';

export function useFinishFlow() {
  const navigation = useNavigation();
  const { params } = useRoute();
  return () => (params?.then === 'back' ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Home' }));
}

/** Opens sign-in, which returns to this screen and does nothing more: for a step that moves money. */
export function useSignIn() {
  const navigation = useNavigation();
  return () => navigation.navigate('SignIn', { then: 'back' });
}

/**
 * `action`, for which a guest is first asked to sign in. Back on this screen it is carried out once, with the same
 * arguments, when the account's data that it reads is `ready`. A guest who turns back has dropped it.
 */
export function useSignedInAction(action, { ready = true } = {}) {
  const user = useUser();
  const signIn = useSignIn();
  const focused = useIsFocused();
  const waiting = useRef(null);

  const carryOut = useEffectEvent((args) => void action(...args));
  useEffect(() => {
    if (!focused || (user && !ready)) return;
    const args = waiting.current;
    waiting.current = null;
    if (user && args) carryOut(args);
  }, [focused, user, ready]);

  return (...args) => {
    waiting.current = user ? null : args;
    return user ? action(...args) : signIn();
  };
}
