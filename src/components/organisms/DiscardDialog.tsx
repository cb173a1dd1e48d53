import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faPenToSquare} from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';

export interface DiscardDialogProps {
  isVisible: boolean;
  /** `stopImport` replaces the wording about edits while an import is written. */
  kind?: 'discard' | 'stopImport';
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({
  isVisible,
  kind = 'discard',
  onDiscard,
  onCancel,
}: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      tone="amber"
      icon={kind === 'discard' ? faPenToSquare : faFileImport}
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}
      actions={[
        {
          label: t(`common.${kind}.confirm`),
          variant: 'danger',
          onPress: onDiscard,
        },
      ]}
      cancelLabel={t(`common.${kind}.cancel`)}
      onCancel={onCancel}
    />
  );
}
