import type {ImportJob} from '@bladetime/core';
import type {UndoTarget} from '@hooks/import/useImportHistory';
import {t} from '@i18n/i18n';
import {formatTimestampDate} from '@screens/shared/dateMappers';

/** Returns "7 imported, 2 duplicates, 1 error". */
export function formatRowCounts(job: ImportJob): string {
  return [
    t('import.summary.imported', {count: job.rowsImported}),
    t('import.summary.duplicates', {count: job.rowsDuplicate}),
    t('import.summary.errors', {count: job.rowsError}),
  ].join(', ');
}

export function describeJob(job: ImportJob): string {
  const date = formatTimestampDate(job.createdAt);
  return `${date} · ${t(`import.sourceType.${job.sourceType}`)}\n${formatRowCounts(job)}`;
}

export function describeUndo({job, flightCount}: UndoTarget): string {
  const message = t('import.history.undoMessage', {
    count: flightCount,
    fileName: job.fileName,
  });
  const count = job.replacedFlightIds.length;
  return count > 0
    ? `${message} ${t('import.history.undoRestores', {count})}`
    : message;
}
