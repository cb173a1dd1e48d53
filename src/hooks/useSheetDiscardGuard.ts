import type {DiscardDialogProps} from '@components/organisms/DiscardDialog';
import {useState} from 'react';

interface SheetDiscardGuard {
  dialogProps: DiscardDialogProps;
  requestClose(): void;
}

/** Asks before a sheet with unsaved edits closes. */
export function useSheetDiscardGuard(
  hasUnsavedEdits: boolean,
  closeSheet: () => void,
): SheetDiscardGuard {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return {
    requestClose: hasUnsavedEdits ? () => setIsDialogVisible(true) : closeSheet,
    dialogProps: {
      isVisible: isDialogVisible,
      onCancel: () => setIsDialogVisible(false),
      onDiscard: () => {
        setIsDialogVisible(false);
        closeSheet();
      },
    },
  };
}
