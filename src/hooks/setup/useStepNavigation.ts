import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useStackNavigation} from '@navigation/navigationHooks';
import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Steps within one screen. The header button, Android Back and the iOS swipe return to the
 * previous step, and on the first step ask before discarding input.
 */
export function useStepNavigation(hasInput: boolean) {
  const navigation = useStackNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const isClosingRef = useRef(false);
  const discardGuard = useDiscardGuard(hasInput && stepIndex === 0);

  usePreventRemove(stepIndex > 0, ({data}) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setStepIndex(stepIndex - 1);
    }
  });

  return {
    stepIndex,
    discardDialogProps: discardGuard.dialogProps,
    openNextStep: () => setStepIndex(stepIndex + 1),
    closeScreen: () => {
      isClosingRef.current = true;
      navigation.goBack();
    },
  };
}
