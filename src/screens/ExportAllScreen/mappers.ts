import {
  formatDisplayName,
  type AirframeNames,
  type Backup,
  type RecordChange,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatTimestampDate} from '@screens/shared/dateMappers';
import {formatRecordName} from '@screens/shared/sync/recordNames';
import {joinTextParts} from '@screens/shared/textMappers';

const MAX_LISTED_CONFLICT_COUNT = 8;

/** Returns "CW3 JRT · saved 8 Jan 2027". */
export function describeBackup({records, createdAt}: Backup): string {
  const profile = records.find(change => change.type === 'profile')?.record;
  return joinTextParts([
    profile && formatDisplayName(profile),
    t('reports.restore.savedOn', {
      date: formatTimestampDate(createdAt),
    }),
  ]);
}

export function describeRestoreConflicts(
  conflicts: readonly RecordChange[],
  airframeNames: AirframeNames,
): string {
  const names = conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map(change => {
    const name = formatRecordName(change, airframeNames);
    return change.record.deleted
      ? t('reports.restore.deletedInBackup', {name})
      : name;
  });
  const unlistedCount = conflicts.length - names.length;
  if (unlistedCount > 0) {
    names.push(t('reports.restore.moreConflicts', {count: unlistedCount}));
  }
  return [
    t('reports.restore.conflicts', {count: conflicts.length}),
    ...names,
  ].join('\n• ');
}
