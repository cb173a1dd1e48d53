import {
  formatDate,
  formatDisplayName,
  toCalendarDate,
  type AirframeNames,
  type Backup,
  type RecordChange,
  type RestorePlan,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {joinTextParts} from '@screens/shared/statusMappers';
import {formatRecordName} from '@screens/shared/sync/recordNames';

const MAX_LISTED_CONFLICT_COUNT = 8;

/** Returns "12 flights and 3 other entries". `changes` must not be empty. */
export function formatChangeCount(changes: readonly RecordChange[]): string {
  const flightCount = changes.filter(({type}) => type === 'flight').length;
  const count = changes.length - flightCount;
  if (flightCount === 0) {
    return t('reports.restore.entries', {count});
  }
  const flights = t('reports.flightCount', {count: flightCount});
  return count === 0
    ? flights
    : t('reports.restore.flightsAndEntries', {flights, count});
}

/** Returns "CW3 JRT · saved 8 Jan 2027". */
export function describeBackup({records, createdAt}: Backup): string {
  const profile = records.find(change => change.type === 'profile')?.record;
  return joinTextParts([
    profile && formatDisplayName(profile),
    t('reports.restore.savedOn', {
      date: formatDate(toCalendarDate(new Date(createdAt))),
    }),
  ]);
}

export function describeConflicts(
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

/** Returns "Backup restored. Added 12 flights. Updated 1 entry." */
export function describeRestoreResult(
  {added = [], updated = [], deleted = [], conflict = []}: RestorePlan,
  overwritesConflicts: boolean,
): string {
  const changes = {
    added,
    updated: overwritesConflicts ? [...updated, ...conflict] : updated,
    deleted,
  };
  const sentences = (['added', 'updated', 'deleted'] as const)
    .filter(effect => changes[effect].length > 0)
    .map(effect =>
      t(`reports.restore.results.${effect}`, {
        entries: formatChangeCount(changes[effect]),
      }),
    );
  return [t('reports.restore.restored'), ...sentences].join(' ');
}
