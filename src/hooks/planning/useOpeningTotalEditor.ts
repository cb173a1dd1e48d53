import {
  createOpeningTotalEntrySchema,
  toOpeningTotalEntry,
  type OpeningTotalDraft,
  type OpeningTotalEntry,
} from '@bladetime/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRuntime} from '@hooks/useRuntime';
import {useToday} from '@hooks/useToday';
import {deleteOpeningTotal, saveOpeningTotal} from '@store/openingTotalActions';
import {useForm, type Control} from 'react-hook-form';
import {useEditorActions} from './useEditorActions';

export type OpeningTotalControl = Control<OpeningTotalEntry>;

export function useOpeningTotalEditor(
  openingTotal: OpeningTotalDraft,
  onClose: () => void,
) {
  const {logbook} = useRuntime();
  const today = useToday();
  const form = useForm({
    defaultValues: toOpeningTotalEntry(openingTotal),
    resolver: zodResolver(createOpeningTotalEntrySchema(today)),
  });
  return useEditorActions(form, {
    stringGroup: 'totalEditor',
    onSave: values => saveOpeningTotal(logbook, {...openingTotal, ...values}),
    onDelete: () => deleteOpeningTotal(logbook, openingTotal),
    onClose,
  });
}
