import type {RecordChange, RestorePlan} from '@bladetime/core';
import {t} from '@i18n/i18n';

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

/** Returns "Backup restored. Added 12 flights. Updated 1 entry." */
export function describeRestoreResult(
  {added = [], updated = [], deleted = [], conflict = []}: RestorePlan,
  overwritesConflicts: boolean,
): string {
  const overwrites = overwritesConflicts ? conflict : [];
  const changes = {
    added,
    updated: [...updated, ...overwrites.filter(({record}) => !record.deleted)],
    deleted: [...deleted, ...overwrites.filter(({record}) => record.deleted)],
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
