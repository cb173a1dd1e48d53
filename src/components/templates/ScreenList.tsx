import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {useContentPadding} from './ScreenFrame';

// The default anchors the first visible row, which would hide a row inserted above it.
const NO_SCROLL_ANCHOR = {disabled: true};

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The enclosing `ScreenFrame` has a footer. */
  hasScreenFooter?: boolean;
}

/** The virtualized list that fills a `ScreenFrame`. */
export function ScreenList<Item>({
  hasScreenFooter = false,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>) {
  const contentPadding = useContentPadding({hasFooter: hasScreenFooter});
  return (
    <FlashList
      contentContainerStyle={[contentContainerStyle, contentPadding]}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      // The list would otherwise consume the first tap in a sheet that is its descendant.
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
