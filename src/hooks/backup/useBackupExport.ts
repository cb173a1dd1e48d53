import {formatBackup} from '@bladetime/core';
import type {AsyncAction} from '@hooks/useAsyncAction';
import {useFileExport} from '@hooks/useFileExport';
import {useRuntime} from '@hooks/useRuntime';
import {useToday} from '@hooks/useToday';
import {t} from '@i18n/i18n';
import {createBackup} from '@store/backupActions';

/** Returns an action that shares the complete backup file. */
export function useBackupExport(): AsyncAction {
  const {logbook} = useRuntime();
  const today = useToday();
  return useFileExport(() => ({
    baseName: t('reports.fileNames.backup', {today}),
    format: 'json',
    content: formatBackup(createBackup(logbook)),
  }));
}
