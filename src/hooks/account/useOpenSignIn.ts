import {useUnlockGate} from '@hooks/useUnlockGate';
import {useStackNavigation} from '@navigation/navigationHooks';

export function useOpenSignIn(): () => void {
  const navigation = useStackNavigation();
  const runWhenUnlocked = useUnlockGate();
  return () => runWhenUnlocked(() => navigation.navigate('SignIn'));
}
