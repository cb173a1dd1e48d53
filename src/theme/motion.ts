import {useReducedMotion} from 'react-native-reanimated';
import {durationMs} from './tokens';

/** Returns 0 when the system's Reduce Motion setting is on. */
export function useAnimationDurationMs(
  length: keyof typeof durationMs,
): number {
  return useReducedMotion() ? 0 : durationMs[length];
}
