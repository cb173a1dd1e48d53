import {
  createOpeningTotalEntrySchema,
  toOpeningTotalEntry,
  type OpeningTotalDraft,
  type OpeningTotalEntry,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRuntime} from '@hooks/useRuntime';
import {useSheetForm} from '@hooks/useSheetForm';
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
  const showToast = useShowToast();
  const today = useToday();
  const form = useForm({
    defaultValues: toOpeningTotalEntry(openingTotal),
    resolver: zodResolver(createOpeningTotalEntrySchema(today)),
  });
  const sheetForm = useSheetForm(form, {
    async onSave(values) {
      await saveOpeningTotal(logbook, {...openingTotal, ...values});
      showToast(t('planning.totalEditor.saved'));
    },
    onClose,
  });

  async function deleteRecord() {
    await deleteOpeningTotal(logbook, openingTotal);
    showToast(t('planning.totalEditor.deleted'));
    onClose();
  }

  return {...sheetForm, deleteRecord};
}
