import {
  deadlineSchema,
  itemNameSchema,
  type DeadlineDraft,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRuntime} from '@hooks/useRuntime';
import {useSheetForm} from '@hooks/useSheetForm';
import {t} from '@i18n/i18n';
import {deleteDeadline, saveDeadline} from '@store/deadlineActions';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';

const formSchema = deadlineSchema
  .pick({dueDate: true, amberDays: true, repeatMonths: true, isPrivate: true})
  .extend({name: z.string().trim().pipe(itemNameSchema)});

export type DeadlineControl = Control<z.infer<typeof formSchema>>;

export function useDeadlineEditor(
  deadline: DeadlineDraft,
  onClose: () => void,
) {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  const form = useForm({
    mode: 'onChange',
    defaultValues: deadline,
    resolver: zodResolver(formSchema),
  });
  const sheetForm = useSheetForm(form, {
    async onSave(values) {
      await saveDeadline(logbook, {...deadline, ...values});
      showToast(t('planning.deadlineEditor.saved'));
    },
    onClose,
  });

  async function deleteRecord() {
    await deleteDeadline(logbook, deadline);
    showToast(t('planning.deadlineEditor.deleted'));
    onClose();
  }

  return {...sheetForm, deleteRecord};
}
