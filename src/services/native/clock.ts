import type {Clock} from '@services/types';
import BackgroundTimer from 'react-native-background-timer';

export const clock: Clock = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    // clearTimeout drops only the callback. The native timer keeps running and on iOS holds a
    // background task, so callers must not start timers while the app is in the background.
    const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timeoutId);
  },
};
