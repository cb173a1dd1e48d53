import {
  IMPORT_FIELDS,
  sampleColumnValues,
  type ImportField,
  type ImportTable,
} from '@bladetime/core';
import type {Option} from '@components/molecules/option';
import {t} from '@i18n/i18n';
import {truncateCell} from './rowErrorMappers';

const SAMPLE_VALUE_COUNT = 2;

const DESCRIBED_FIELDS = [
  'total',
  'nightIncludingAided',
  'condition',
  'seat',
  'person',
] as const;

export function getColumnTitle({headers}: ImportTable, index: number): string {
  return (
    truncateCell(headers[index] ?? '') ||
    t('import.columns.unnamed', {number: index + 1})
  );
}

/** Returns each column's title and sample values. */
export function describeColumns(
  table: ImportTable,
): {title: string; sample: string}[] {
  return table.headers.map((_header, index) => {
    const values = sampleColumnValues(table, index);
    return {
      title: getColumnTitle(table, index),
      sample:
        truncateCell(values.slice(0, SAMPLE_VALUE_COUNT).join(' · ')) ||
        t('import.columns.empty'),
    };
  });
}

export function getFieldLabel(field: ImportField | null | undefined): string {
  return field ? t(`import.field.${field}`) : t('import.columns.ignored');
}

export function buildFieldOptions(): Option<ImportField | null>[] {
  return [null, ...IMPORT_FIELDS].map(field => {
    const describedField = DESCRIBED_FIELDS.find(
      candidate => candidate === field,
    );
    return {
      value: field,
      label: getFieldLabel(field),
      description:
        describedField && t(`import.fieldDescription.${describedField}`),
    };
  });
}
