import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useSheetDiscardGuard} from '@hooks/useSheetDiscardGuard';
import {t} from '@i18n/i18n';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

interface EditorOptions<Values> {
  /** The group of planning strings that holds the editor's toasts. */
  stringGroup: 'deadlineEditor' | 'totalEditor';
  onSave(values: Values): Promise<void>;
  onDelete(): Promise<void>;
  onClose(): void;
}

/** Save, delete and close for a sheet that edits one record. A failed write leaves it open. */
export function useEditorActions<Values extends FieldValues>(
  {control, formState, handleSubmit}: UseFormReturn<Values>,
  {stringGroup, onSave, onDelete, onClose}: EditorOptions<Values>,
) {
  const showToast = useShowToast();
  const discardGuard = useSheetDiscardGuard(formState.isDirty, onClose);

  const save = useAsyncAction(
    handleSubmit(
      async values => {
        await onSave(values);
        showToast(t(`planning.${stringGroup}.saved`));
        onClose();
      },
      // The invalid field can be scrolled out of view.
      () => showToast(t('minimums.editor.invalid'), 'error'),
    ),
  );

  async function deleteRecord() {
    await onDelete();
    showToast(t(`planning.${stringGroup}.deleted`));
    onClose();
  }

  return {control, discardGuard, save, deleteRecord};
}
