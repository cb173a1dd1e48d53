import type {Lifecycle} from '@services/types';
import {AppState} from 'react-native';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` under Control Center or a permission prompt, with the app on screen.
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
