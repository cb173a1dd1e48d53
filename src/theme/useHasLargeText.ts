import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns true when a row's title needs the whole width, or it would break mid-word. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
