import {
  deadlineSchema,
  itemNameSchema,
  type DeadlineDraft,
} from '@bladetime/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRuntime} from '@hooks/useRuntime';
import {deleteDeadline, saveDeadline} from '@store/deadlineActions';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';
import {useEditorActions} from './useEditorActions';

const formSchema = deadlineSchema
  .pick({dueDate: true, amberDays: true, repeatMonths: true, isPrivate: true})
  .extend({name: z.string().trim().pipe(itemNameSchema)});

export type DeadlineControl = Control<z.infer<typeof formSchema>>;

export function useDeadlineEditor(
  deadline: DeadlineDraft,
  onClose: () => void,
) {
  const {logbook} = useRuntime();
  const form = useForm({
    mode: 'onChange',
    defaultValues: deadline,
    resolver: zodResolver(formSchema),
  });
  return useEditorActions(form, {
    stringGroup: 'deadlineEditor',
    onSave: values => saveDeadline(logbook, {...deadline, ...values}),
    onDelete: () => deleteDeadline(logbook, deadline),
    onClose,
  });
}
