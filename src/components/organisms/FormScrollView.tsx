import {size} from '@theme/tokens';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room under a focused field for its error or quick values. */
const FOCUS_MARGIN = size.row;

export interface FormScrollHandle {
  scrollToOffset(offset: number): void;
  /** Scrolls down until `view` is above the bottom edge. */
  revealView(view: HostInstance): void;
}

interface FormScrollViewProps extends Omit<
  ScrollViewProps,
  'onScroll' | 'onLayout'
> {
  ref?: Ref<FormScrollHandle>;
}

/** A scroll view that keeps its focused field visible when the keyboard shrinks it. */
export function FormScrollView({ref, ...scrollProps}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  const revealView = useCallback((view: HostInstance) => {
    const scrollView = scrollViewRef.current;
    scrollView
      ?.getNativeScrollRef()
      ?.measureInWindow(
        (_viewportX, viewportY, _viewportWidth, viewportHeight) => {
          view.measureInWindow((_x, y, _width, height) => {
            const overflow =
              y + height + FOCUS_MARGIN - (viewportY + viewportHeight);
            if (viewportHeight > 0 && overflow > 0) {
              scrollView.scrollTo({
                y: offsetRef.current + Math.min(overflow, y - viewportY),
              });
            }
          });
        },
      );
  }, []);

  const revealFocusedInput = useCallback(() => {
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (input) {
      revealView(input);
    }
  }, [revealView]);

  useImperativeHandle(
    ref,
    () => ({
      scrollToOffset: y => scrollViewRef.current?.scrollTo({y}),
      revealView,
    }),
    [revealView],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
      {...scrollProps}
    />
  );
}
