import {faPenToSquare} from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';

export interface DiscardDialogProps {
  isVisible: boolean;
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({
  isVisible,
  onDiscard,
  onCancel,
}: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      tone="amber"
      icon={faPenToSquare}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[
        {
          label: t('common.discard.confirm'),
          variant: 'danger',
          onPress: onDiscard,
        },
      ]}
      cancelLabel={t('common.discard.cancel')}
      onCancel={onCancel}
    />
  );
}
