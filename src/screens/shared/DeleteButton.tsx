import {Button} from '@components/atoms/Button';
import {Dialog} from '@components/organisms/Dialog';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface DeleteButtonProps {
  title: string;
  message: string;
  confirmLabel: string;
  onDelete(): Promise<void>;
}

/** A Delete link for a sheet's header, with the dialog that asks first. */
export function DeleteButton({
  title,
  message,
  confirmLabel,
  onDelete,
}: DeleteButtonProps) {
  const {t} = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useAsyncAction(async () => {
    await onDelete();
    setIsDialogVisible(false);
  });
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('common.delete')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        tone="red"
        icon={faTrash}
        title={title}
        message={message}
        actions={[
          {label: confirmLabel, isBusy: deletion.isBusy, onPress: deletion.run},
        ]}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
