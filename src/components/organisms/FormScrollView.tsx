import {size} from '@theme/tokens';
import {useEffect, useImperativeHandle, useRef, type Ref} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room under a focused field for its error or quick values. */
const FOCUS_MARGIN = size.row;

export interface FormScrollHandle {
  scrollToOffset(offset: number): void;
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

  useImperativeHandle(
    ref,
    () => ({scrollToOffset: y => scrollViewRef.current?.scrollTo({y})}),
    [],
  );

  function revealFocusedInput() {
    const scrollView = scrollViewRef.current;
    if (!scrollView || !Keyboard.isVisible()) {
      return;
    }
    scrollView
      .getNativeScrollRef()
      ?.measureInWindow(
        (_viewportX, viewportY, _viewportWidth, viewportHeight) => {
          TextInput.State.currentlyFocusedInput()?.measureInWindow(
            (_inputX, inputY, _inputWidth, inputHeight) => {
              const overflow =
                inputY +
                inputHeight +
                FOCUS_MARGIN -
                (viewportY + viewportHeight);
              if (overflow > 0) {
                scrollView.scrollTo({
                  y: offsetRef.current + Math.min(overflow, inputY - viewportY),
                });
              }
            },
          );
        },
      );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, []);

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
