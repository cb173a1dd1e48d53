import {
  IMPORT_FIELDS,
  sampleColumnValues,
  type ImportField,
  type ImportTable,
} from '@bladetime/core';
import type {Option} from '@components/molecules/option';
import {t} from '@i18n/i18n';
import {truncateText} from './rowErrorMappers';

const SAMPLE_VALUE_COUNT = 2;

const DESCRIBED_FIELDS = [
  'total',
  'nightIncludingAided',
  'condition',
  'seat',
  'person',
] as const;

/** Returns each column's header and first values. */
export function describeColumns(
  table: ImportTable,
): {title: string; sample: string}[] {
  return table.headers.map((header, index) => {
    const values = sampleColumnValues(table, index);
    return {
      title:
        truncateText(header) ||
        t('import.columns.unnamed', {number: index + 1}),
      sample:
        truncateText(values.slice(0, SAMPLE_VALUE_COUNT).join(' · ')) ||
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
