import {BASE_CONDITIONS, TIME_CATEGORIES} from '../../records';
import {
  COLUMN_ALIASES,
  getHeaderKey,
  IMPORT_FIELDS,
  type ImportField,
} from './columnAliases';
import type {FileFormat} from './fileFormats';

/** The field of each column, by column index; null for a column that is not imported. */
export type ColumnMapping = readonly (ImportField | null)[];

type MappingErrorCode =
  | 'dateUnmapped'
  | 'hoursUnmapped'
  | 'conditionWithCategories'
  | 'unpairedHours';

interface AliasMatch {
  field: ImportField;
  /** Among the columns that match one field, the lowest rank is used. */
  rank: number;
}

/** DA Form 2408-12 repeats these fields. Every other field has at most one column. */
const GROUP_FIELDS: ColumnMapping = [
  'dutyPosition',
  'condition',
  'total',
  'seat',
];
const CATEGORY_FIELDS: ColumnMapping = [
  ...TIME_CATEGORIES,
  'nightIncludingAided',
];
const BASE_CONDITION_FIELDS: ColumnMapping = [
  ...BASE_CONDITIONS,
  'nightIncludingAided',
];

function indexAliases(
  ...aliasTables: FileFormat['aliases'][]
): Map<string, AliasMatch> {
  const matchesByKey = new Map<string, AliasMatch>();
  for (const aliases of aliasTables) {
    for (const field of IMPORT_FIELDS) {
      for (const key of aliases[field]?.map(getHeaderKey) ?? []) {
        if (!matchesByKey.has(key)) {
          matchesByKey.set(key, {field, rank: matchesByKey.size});
        }
      }
    }
  }
  return matchesByKey;
}

const COMMON_ALIAS_INDEX = indexAliases(COLUMN_ALIASES);

export function findHeaderField(header: string): ImportField | undefined {
  return COMMON_ALIAS_INDEX.get(getHeaderKey(header))?.field;
}

function matchHeaders(
  headers: readonly string[],
  format: FileFormat,
): ColumnMapping {
  const aliasIndex = indexAliases(format.aliases, COLUMN_ALIASES);
  const matches = headers.map(getHeaderKey).map(key => {
    // Spreadsheets number repeated headers: HR, HR2, HR3.
    const numbered = aliasIndex.get(key.replace(/\d\d?$/, ''));
    return numbered && GROUP_FIELDS.includes(numbered.field)
      ? numbered
      : aliasIndex.get(key);
  });
  const hasGroups =
    matches.filter(match => match?.field === 'condition').length > 1;
  const distinctMatches = [...new Set(matches)];

  return matches.map((match, columnIndex) => {
    if (!match) {
      return null;
    }
    const isOutranked = distinctMatches.some(
      other => other?.field === match.field && other.rank < match.rank,
    );
    const canRepeat = hasGroups && GROUP_FIELDS.includes(match.field);
    return !isOutranked && (canRepeat || matches.indexOf(match) === columnIndex)
      ? match.field
      : null;
  });
}

/** Maps columns by their headers. Columns such as Day and NVG take precedence over a condition column. */
export function detectColumnMapping(
  headers: readonly string[],
  format: FileFormat,
): ColumnMapping {
  const mapping = matchHeaders(headers, format);
  return hasBaseConditionColumns(mapping)
    ? mapping.map(field => (field === 'condition' ? null : field))
    : mapping;
}

/** Assigns `field` to a column. A field that cannot repeat is removed from its previous column. */
export function remapColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const canRepeat =
    field === 'condition' ||
    (GROUP_FIELDS.includes(field) &&
      findColumns(mapping, 'condition').length > 1);
  return mapping.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field && !canRepeat ? null : currentField;
  });
}

export function findColumns(
  mapping: ColumnMapping,
  field: ImportField,
): number[] {
  return mapping.flatMap((candidate, index) =>
    candidate === field ? [index] : [],
  );
}

export function hasBaseConditionColumns(mapping: ColumnMapping): boolean {
  return mapping.some(field => BASE_CONDITION_FIELDS.includes(field));
}

/** Returns why no flight can be read with `mapping`, or null. */
export function validateColumnMapping(
  mapping: ColumnMapping,
): MappingErrorCode | null {
  const hasCategories = mapping.some(field => CATEGORY_FIELDS.includes(field));
  const conditionCount = findColumns(mapping, 'condition').length;
  const totalCount = findColumns(mapping, 'total').length;

  if (!mapping.includes('date')) {
    return 'dateUnmapped';
  }
  // A column such as Hood or Sim cannot be assigned to one of several condition groups.
  if (
    (conditionCount === 1 && hasBaseConditionColumns(mapping)) ||
    (conditionCount > 1 && hasCategories)
  ) {
    return 'conditionWithCategories';
  }
  if (totalCount === 0) {
    return hasCategories ? null : 'hoursUnmapped';
  }
  return totalCount === Math.max(conditionCount, 1) ? null : 'unpairedHours';
}
