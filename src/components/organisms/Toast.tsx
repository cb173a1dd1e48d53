import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {TONE_ICONS} from '@components/atoms/toneIcons';
import {useAnimationDurationMs} from '@theme/motion';
import {createThemedStyles} from '@theme/theme';
import {radius, shadow, size, spacing} from '@theme/tokens';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHasOpenModal} from './modalStack';

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

interface Toast {
  message: string;
  kind: ToastKind;
}

const DISPLAY_DURATIONS_MS: Record<ToastKind, number> = {
  success: 2500,
  error: 6000,
};
const ENTER_ANIMATION = {
  animationName: {from: {opacity: 0, transform: [{translateY: -spacing.md}]}},
};

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) {
    throw new Error('useShowToast must be called inside ToastProvider');
  }
  return showToast;
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<Toast | null>(null);
  const hasOpenModal = useHasOpenModal();

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({message, kind});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setToast(null),
      DISPLAY_DURATIONS_MS[toast.kind],
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>
        {children}
        {!hasOpenModal && <ToastOutlet />}
      </ToastContext>
    </ShowToastContext>
  );
}

/** Draws the toast at the top, where no keyboard covers it. A modal covers the app, so it has its own outlet. */
export function ToastOutlet() {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const {top} = useSafeAreaInsets();
  const animationDuration = useAnimationDurationMs('short');
  if (!toast) {
    return null;
  }
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.outlet, {top}]}>
      <Animated.View
        accessible
        role="alert"
        style={[
          styles.toast,
          isError && styles.error,
          ENTER_ANIMATION,
          {animationDuration},
        ]}>
        <Icon
          icon={TONE_ICONS[isError ? 'red' : 'green']}
          color="onInverseSurface"
        />
        <Text variant="label" color="onInverseSurface" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outlet: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadow.raised,
  },
  error: {backgroundColor: colors.danger},
  message: {flex: 1},
}));
