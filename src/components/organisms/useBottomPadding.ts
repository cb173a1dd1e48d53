import {spacing} from '@theme/tokens';
import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Returns the padding under a pinned action: clear of the home indicator, or of the keyboard. */
export function useBottomPadding(): number {
  const {bottom} = useSafeAreaInsets();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return isKeyboardVisible
    ? spacing.md
    : Math.max(bottom + spacing.xs, spacing.md);
}
