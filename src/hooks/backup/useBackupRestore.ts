import {
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
  type Backup,
  type RestorePlan,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {describeSaveError} from '@hooks/describeSaveError';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import type {FilePicker} from '@services/types';
import {previewRestore, restoreBackup} from '@store/backupActions';
import {useState} from 'react';
import {describeRestoreResult} from './describeRestoreResult';

function throwUnreadable(error: unknown): never {
  throw new BackupError('unreadable', `The file could not be read: ${error}`);
}

/** Resolves to null when the user cancels. */
async function pickBackup(filePicker: FilePicker): Promise<Backup | null> {
  const file = await filePicker.pickFile().catch(throwUnreadable);
  if (!file) {
    return null;
  }
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'notBackup',
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${file.sizeBytes}`,
    );
  }
  return parseBackup(await file.readBytes().catch(throwUnreadable));
}

function describeRestoreError(error: unknown): string {
  return error instanceof BackupError
    ? t(`reports.restore.errors.${error.code}`)
    : describeSaveError(error);
}

/** A restore cannot be undone, so a logbook that is in use shows a preview first. */
export function useBackupRestore() {
  const {logbook, services} = useRuntime();
  const showToast = useShowToast();
  const [preview, setPreview] = useState<{
    backup: Backup;
    plan: RestorePlan;
  } | null>(null);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  const confirm = useAsyncAction(
    async (backup: Backup, overwritesConflicts: boolean) => {
      const plan = await restoreBackup(logbook, backup, {overwritesConflicts});
      setIsPreviewVisible(false);
      showToast(describeRestoreResult(plan, overwritesConflicts));
    },
  );

  const chooseFile = useAsyncAction(async () => {
    const backup = await pickBackup(services.filePicker);
    if (backup && logbook.getState().profile) {
      setPreview({backup, plan: previewRestore(logbook, backup)});
      setIsPreviewVisible(true);
    } else if (backup) {
      await confirm.run(backup, false);
    }
  }, describeRestoreError);

  return {
    chooseFile,
    previewProps: preview && {
      ...preview,
      isVisible: isPreviewVisible,
      isBusy: confirm.isBusy,
      onConfirm: (overwritesConflicts: boolean) =>
        confirm.run(preview.backup, overwritesConflicts),
      onClose: () => setIsPreviewVisible(false),
      onHidden: () => setPreview(null),
    },
  };
}
