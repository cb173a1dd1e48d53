import type {DiscardDialogProps} from '@components/organisms/DiscardDialog';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

interface DiscardGuard {
  dialogProps: DiscardDialogProps;
  /** Call after a save or delete, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the header button, Android Back or the iOS swipe leaves a screen with unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({data}) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    dialogProps: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onDiscard: () => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
