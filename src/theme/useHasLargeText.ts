import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;
/** The window's width divided by the font scale: a narrow phone reaches it at a lower scale. */
const MIN_SCALED_WIDTH = 300;

/** Returns true when a row's title needs the whole width, or it would break mid-word. */
export function useHasLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return (
    fontScale > MAX_REGULAR_FONT_SCALE || width / fontScale < MIN_SCALED_WIDTH
  );
}
