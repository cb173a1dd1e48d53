import {toRecordChange, type AirframeNames} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatRecordName} from '@screens/shared/sync/recordNames';
import {getConflictVersion, type ConflictSide} from '@sync/conflictActions';
import type {ConflictEntry} from '@sync/syncEntries';
import {mapRecordFields} from './recordFieldMappers';

export interface ConflictRow {
  label: string;
  localValue: string;
  serverValue: string;
  isDifferent: boolean;
}

function hasDeletedVersion({stored}: ConflictEntry): boolean {
  return stored.record.deleted || stored.serverRecord.deleted;
}

export function describeConflict(
  conflict: ConflictEntry,
  airframeNames: AirframeNames,
): string {
  return t(
    `account.conflict.${hasDeletedVersion(conflict) ? 'deleted' : 'changed'}`,
    {
      name: formatRecordName(
        toRecordChange(conflict.type, conflict.stored.record),
        airframeNames,
      ),
    },
  );
}

function mapVersion(
  conflict: ConflictEntry,
  side: ConflictSide,
  airframeNames: AirframeNames,
) {
  const record = getConflictVersion(conflict, side);
  const change = toRecordChange(conflict.type, record);
  return {
    status: t(`account.record.${record.deleted ? 'deleted' : 'kept'}`),
    values: new Map(
      record.deleted ? [] : mapRecordFields(change, airframeNames),
    ),
    placeholder: t(`account.record.${record.deleted ? 'absent' : 'empty'}`),
  };
}

/** Returns the fields that either version has, the differing ones first. */
export function mapConflictRows(
  conflict: ConflictEntry,
  airframeNames: AirframeNames,
): ConflictRow[] {
  const local = mapVersion(conflict, 'local', airframeNames);
  const server = mapVersion(conflict, 'server', airframeNames);
  const isDeletion = hasDeletedVersion(conflict);

  const rows = [...new Set([...local.values.keys(), ...server.values.keys()])]
    .filter(label => local.values.get(label) || server.values.get(label))
    .map(label => ({
      label,
      localValue: local.values.get(label) || local.placeholder,
      serverValue: server.values.get(label) || server.placeholder,
      isDifferent:
        !isDeletion && local.values.get(label) !== server.values.get(label),
    }));
  if (isDeletion) {
    rows.push({
      label: t('account.record.fields.status'),
      localValue: local.status,
      serverValue: server.status,
      isDifferent: true,
    });
  }
  return [
    ...rows.filter(row => row.isDifferent),
    ...rows.filter(row => !row.isDifferent),
  ];
}
