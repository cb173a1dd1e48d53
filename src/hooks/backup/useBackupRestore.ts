import {
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
  runSubtask,
  type Backup,
  type RestorePlan,
  type Task,
} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {describeSaveError} from '@hooks/describeSaveError';
import {useProgressAction} from '@hooks/useProgressAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import type {FilePicker} from '@services/types';
import {previewRestore, restoreBackup} from '@store/backupActions';
import type {Logbook} from '@store/Logbook';
import {useState} from 'react';
import {describeRestoreResult} from './describeRestoreResult';

interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

function throwUnreadable(error: unknown): never {
  throw new BackupError('unreadable', `The file could not be read: ${error}`);
}

/** Resolves to null when the user cancels. */
async function pickBackupBytes(
  filePicker: FilePicker,
): Promise<Uint8Array | null> {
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
  return file.readBytes().catch(throwUnreadable);
}

function* buildPreview(
  logbook: Logbook,
  bytes: Uint8Array,
): Task<RestorePreview> {
  const backup = yield* runSubtask(parseBackup(bytes), 0, 0.8);
  const plan = yield* runSubtask(previewRestore(logbook, backup), 0.8, 1);
  return {backup, plan};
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
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  const confirmAction = useProgressAction(
    async (runTask, backup: Backup, overwritesConflicts: boolean) => {
      const plan = await restoreBackup(logbook, backup, {
        overwritesConflicts,
        runTask,
      });
      setIsPreviewVisible(false);
      showToast(describeRestoreResult(plan, overwritesConflicts));
    },
  );

  const chooseAction = useProgressAction(async runTask => {
    const bytes = await pickBackupBytes(services.filePicker);
    if (!bytes) {
      return;
    }
    const newPreview = await runTask(buildPreview(logbook, bytes));
    if (logbook.getState().profile) {
      setPreview(newPreview);
      setIsPreviewVisible(true);
    } else {
      await confirmAction.run(newPreview.backup, false);
    }
  }, describeRestoreError);

  return {
    chooseAction,
    saveFraction: confirmAction.fraction,
    previewProps: preview && {
      ...preview,
      isVisible: isPreviewVisible,
      isBusy: confirmAction.isBusy,
      onConfirm: (overwritesConflicts: boolean) =>
        confirmAction.run(preview.backup, overwritesConflicts),
      onClose: () => {
        confirmAction.cancel();
        setIsPreviewVisible(false);
      },
      onHidden: () => setPreview(null),
    },
  };
}

export type BackupRestore = ReturnType<typeof useBackupRestore>;
