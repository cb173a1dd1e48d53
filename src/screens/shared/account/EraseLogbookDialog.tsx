import {Dialog, type DialogProps} from '@components/organisms/Dialog';
import {useBackupExport} from '@hooks/backup/useBackupExport';
import {useTranslation} from 'react-i18next';
import {UnsyncedWarning} from './UnsyncedWarning';

/** Confirms erasing this phone's logbook, with a warning of unsynced changes and an offer of a backup. */
export function EraseLogbookDialog({
  actions = [],
  ...dialogProps
}: DialogProps) {
  const {t} = useTranslation();
  const backupExport = useBackupExport();
  return (
    <Dialog
      tone="red"
      actions={[
        {
          label: t('account.exportBackup'),
          variant: 'secondary',
          isBusy: backupExport.isBusy,
          onPress: backupExport.run,
        },
        ...actions.map(action => ({
          ...action,
          isDisabled: backupExport.isBusy,
        })),
      ]}
      {...dialogProps}>
      <UnsyncedWarning />
    </Dialog>
  );
}
