import {DoubleTapGuard} from '@components/atoms/DoubleTapGuard';
import {LayerContext} from '@theme/layer';
import {useAnimationDurationMs} from '@theme/motion';
import {createThemedStyles} from '@theme/theme';
import {useState, type ReactNode} from 'react';
import {
  Dimensions,
  KeyboardAvoidingView,
  Pressable,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import {useModalTransition} from './modalStack';
import {ToastOutlet} from './Toast';

interface ModalLayerProps {
  isVisible: boolean;
  label: string;
  position: 'bottom' | 'center';
  /** Called for a backdrop press and for Android Back. */
  onClose(): void;
  /** Called after the exit animation. */
  onHidden?(): void;
  children: ReactNode;
}

/** The only user of react-native-modal. `children` are mounted only while the modal is on screen. */
export function ModalLayer({
  isVisible,
  label,
  position,
  onClose,
  onHidden,
  children,
}: ModalLayerProps) {
  const styles = useStyles();
  const {width: windowWidth, height: windowHeight} = useWindowDimensions();
  const {isMounted, isShown, isTopmost, handleHidden} =
    useModalTransition(isVisible);
  // react-native-animatable treats a duration of 0 as unset.
  const durationMs = Math.max(useAnimationDurationMs('medium'), 1);

  // Callers clear their state on close; the last content stays for the exit animation.
  const [visibleChildren, setVisibleChildren] = useState(children);
  if (isVisible && children !== visibleChildren) {
    setVisibleChildren(children);
  }

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      isVisible={isShown}
      aria-label={label}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      customBackdrop={
        <>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={() => onClose()}
            style={styles.backdrop}
          />
          <DoubleTapGuard />
        </>
      }
      // The default is the window height, which can exclude Android's system bars.
      deviceHeight={Math.max(Dimensions.get('screen').height, windowHeight)}
      deviceWidth={windowWidth}
      statusBarTranslucent
      onBackButtonPress={() => onClose()}
      onModalHide={() => {
        handleHidden();
        onHidden?.();
      }}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          styles[position],
          !isVisible && styles.closing,
        ]}>
        <LayerContext value="surface">{visibleChildren}</LayerContext>
      </KeyboardAvoidingView>
      {isTopmost && isShown && <ToastOutlet />}
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, pointerEvents: 'box-none'},
  closing: {pointerEvents: 'box-only'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
}));
