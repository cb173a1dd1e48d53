import {
  FormScrollView,
  type FormScrollHandle,
} from '@components/organisms/FormScrollView';
import {spacing} from '@theme/tokens';
import type {Ref} from 'react';
import {StyleSheet, type ScrollViewProps} from 'react-native';
import {
  ScreenFrame,
  useContentPadding,
  type ScreenFrameProps,
} from './ScreenFrame';

interface ScrollScreenProps extends ScreenFrameProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<FormScrollHandle>;
}

/** A screen of cards in a scroll view. It must not contain a virtualized list. */
export function ScrollScreen({
  header,
  footer,
  refreshControl,
  scrollRef,
  children,
}: ScrollScreenProps) {
  const contentPadding = useContentPadding({hasFooter: Boolean(footer)});
  return (
    <ScreenFrame header={header} footer={footer}>
      <FormScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}>
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.cardGap},
});
