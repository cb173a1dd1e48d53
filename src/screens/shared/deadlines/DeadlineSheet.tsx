import {MAX_ITEM_NAME_LENGTH, type DeadlineDraft} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {DividedList} from '@components/molecules/ListCard';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {Sheet} from '@components/organisms/Sheet';
import {useDeadlineEditor} from '@hooks/planning/useDeadlineEditor';
import {useTranslation} from 'react-i18next';
import {ControlledTextField} from '../ControlledTextField';
import {DeleteButton} from '../DeleteButton';
import {
  AmberDaysField,
  DueDateField,
  PrivacyField,
  RepeatField,
} from './deadlineFields';

interface DeadlineSheetProps {
  isVisible: boolean;
  deadline: DeadlineDraft;
  onClose(): void;
  onHidden?(): void;
}

export function DeadlineSheet({
  deadline,
  onClose,
  ...sheetProps
}: DeadlineSheetProps) {
  const {t} = useTranslation();
  const {control, save, deleteRecord, discardGuard} = useDeadlineEditor(
    deadline,
    onClose,
  );
  const isSaved = deadline.editIds !== undefined;

  return (
    <Sheet
      title={t(`planning.deadlineEditor.${isSaved ? 'editTitle' : 'newTitle'}`)}
      onClose={discardGuard.requestClose}
      headerAction={
        isSaved && (
          <DeleteButton
            title={t('planning.deadlineEditor.deleteTitle', {
              name: deadline.name,
            })}
            message={t('planning.deadlineEditor.deleteMessage')}
            confirmLabel={t('planning.deadlineEditor.delete')}
            onDelete={deleteRecord}
          />
        )
      }
      footer={
        <Button
          label={t('planning.deadlineEditor.save')}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      }
      {...sheetProps}>
      <ControlledTextField
        control={control}
        name="name"
        label={t('planning.deadlineEditor.name')}
        placeholder={t('planning.deadlineEditor.namePlaceholder')}
        invalidMessage={t('planning.deadlineEditor.nameError')}
        maxLength={MAX_ITEM_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <DividedList>
        <DueDateField control={control} />
        <AmberDaysField control={control} />
        <RepeatField control={control} />
        <PrivacyField control={control} />
      </DividedList>
      <DiscardDialog {...discardGuard.dialogProps} />
    </Sheet>
  );
}
