import {
  createOpeningTotalEntrySchema,
  toOpeningTotalEntry,
  type OpeningTotalDraft,
  type OpeningTotalEntry,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {zodResolver} from '@hookform/resolvers/zod';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {useSheetDiscardGuard} from '@hooks/useSheetDiscardGuard';
import {useToday} from '@hooks/useToday';
import {t} from '@i18n/i18n';
import {deleteOpeningTotal, saveOpeningTotal} from '@store/openingTotalActions';
import {useForm, type Control} from 'react-hook-form';

export type OpeningTotalControl = Control<OpeningTotalEntry>;

export function useOpeningTotalEditor(
  openingTotal: OpeningTotalDraft,
  onClose: () => void,
) {
  const {logbook} = useRuntime();
  const today = useToday();
  const showToast = useShowToast();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: toOpeningTotalEntry(openingTotal),
    resolver: zodResolver(createOpeningTotalEntrySchema(today)),
  });
  const discardGuard = useSheetDiscardGuard(formState.isDirty, onClose);

  const save = useAsyncAction(
    handleSubmit(
      async values => {
        await saveOpeningTotal(logbook, {...openingTotal, ...values});
        showToast(t('planning.totalEditor.saved'));
        onClose();
      },
      () => showToast(t('minimums.editor.invalid'), 'error'),
    ),
  );

  return {
    control,
    discardGuard,
    save,
    deleteOpeningTotal: async () => {
      await deleteOpeningTotal(logbook, openingTotal);
      showToast(t('planning.totalEditor.deleted'));
      onClose();
    },
  };
}
