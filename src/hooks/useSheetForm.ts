import {useShowToast} from '@components/organisms/Toast';
import {t} from '@i18n/i18n';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useAsyncAction} from './useAsyncAction';
import {useSheetDiscardGuard} from './useSheetDiscardGuard';

export interface SheetFormOptions<Output> {
  /** The sheet stays open with its values when this rejects. */
  onSave(values: Output): Promise<void> | void;
  onClose(): void;
}

/** The save action and the discard guard of a form in a sheet. */
export function useSheetForm<Values extends FieldValues, Output>(
  {control, formState, handleSubmit}: UseFormReturn<Values, unknown, Output>,
  {onSave, onClose}: SheetFormOptions<Output>,
) {
  const showToast = useShowToast();
  const discardGuard = useSheetDiscardGuard(formState.isDirty, onClose);
  const save = useAsyncAction(
    handleSubmit(
      async values => {
        await onSave(values);
        onClose();
      },
      // The invalid field can be scrolled out of view.
      () => showToast(t('minimums.editor.invalid'), 'error'),
    ),
  );

  return {control, save, discardGuard};
}
