import {
  MAX_REMARKS_LENGTH,
  type Airframe,
  type ColumnMapping,
  type ImportTable,
} from '@bladetime/core';
import type {PlannedImport} from '@hooks/import/useImportReview';
import {t} from '@i18n/i18n';
import {truncateCell} from './rowErrorMappers';

const MAX_LISTED_NAME_COUNT = 6;

function formatNames(allNames: readonly string[]): string {
  const names = allNames
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(name => truncateCell(name))
    .join(', ');
  const count = allNames.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('import.listWithMore', {names, count}) : names;
}

/** Returns everything that the import changes, assumes or leaves out, beyond its row counts. */
export function listNotices(
  {preview, plan, totals}: PlannedImport,
  {
    table,
    mapping,
    airframes,
  }: {
    table: ImportTable;
    mapping: ColumnMapping;
    airframes: readonly Airframe[];
  },
): string[] {
  const newAirframeNames = [...totals.airframeNames]
    .filter(([id]) => !airframes.some(airframe => airframe.id === id))
    .map(([, name]) => name);
  const ignoredHeaders = table.headers.filter(
    (header, index) => header !== '' && mapping[index] === null,
  );

  return [
    newAirframeNames.length > 0 &&
      t('import.notice.newAirframes', {
        count: newAirframeNames.length,
        names: formatNames(newAirframeNames),
      }),
    plan.replacedFlights.length > 0 &&
      t('import.notice.replaced', {count: plan.replacedFlights.length}),
    plan.addedCandidates.length > plan.importedRowCount &&
      t('import.notice.splitRows'),
    totals.addsInstrumentToDay && t('import.notice.instrumentAddedToDay'),
    mapping.includes('nightIncludingAided') &&
      totals.durationTenths.nvg + totals.durationTenths.nvs > 0 &&
      t('import.notice.nightIncludesAided'),
    totals.truncatedRemarksCount > 0 &&
      t('import.notice.truncated', {
        count: totals.truncatedRemarksCount,
        max: MAX_REMARKS_LENGTH,
      }),
    preview.roundedValueCount > 0 &&
      t('import.notice.rounded', {count: preview.roundedValueCount}),
    preview.otherPersonRowCount > 0 &&
      t('import.notice.otherPeople', {count: preview.otherPersonRowCount}),
    preview.ignoredRowCount > 0 &&
      t('import.notice.ignoredRows', {count: preview.ignoredRowCount}),
    ignoredHeaders.length > 0 &&
      t('import.notice.ignoredColumns', {
        count: ignoredHeaders.length,
        names: formatNames(ignoredHeaders),
      }),
  ].filter(notice => notice !== false);
}
