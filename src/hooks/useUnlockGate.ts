import {useStackNavigation} from '@navigation/navigationHooks';
import {useRuntime} from './useRuntime';

/** Returns a function that runs `action` when the app is unlocked, and otherwise opens the Unlock screen. */
export function useUnlockGate(): (action: () => void) => void {
  const {entitlements} = useRuntime().services;
  const navigation = useStackNavigation();
  const openUnlockScreen = () => navigation.navigate('Unlock');

  return action => {
    entitlements
      .isUnlocked()
      .then(
        isUnlocked => (isUnlocked ? action() : openUnlockScreen()),
        openUnlockScreen,
      );
  };
}
