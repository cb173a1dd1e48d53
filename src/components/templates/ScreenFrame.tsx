import {DoubleTapGuard} from '@components/atoms/DoubleTapGuard';
import {TAB_BAR_COVERED_HEIGHT} from '@components/organisms/TabBar';
import {useBottomPadding} from '@components/organisms/useBottomPadding';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {LayerContext} from '@theme/layer';
import {createThemedStyles} from '@theme/theme';
import {spacing} from '@theme/tokens';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns the padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useContentPadding({hasFooter}: {hasFooter: boolean}) {
  const {bottom} = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = hasFooter
    ? 0
    : bottom + (isInTab ? TAB_BAR_COVERED_HEIGHT : 0);
  return {
    paddingHorizontal: spacing.pageMargin,
    paddingTop: spacing.sm,
    paddingBottom: coveredHeight + spacing.lg,
  };
}

/** A screen whose content scrolls itself: a virtualized list padded with `useContentPadding`. */
export function ScreenFrame({header, footer, children}: ScreenFrameProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: top}]}>
      {header}
      <View style={styles.content}>{children}</View>
      {footer && (
        <LayerContext value="surface">
          <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
        </LayerContext>
      )}
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.pageMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
