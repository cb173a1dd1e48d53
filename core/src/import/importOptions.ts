import {detectColumnMapping, type ColumnMapping} from './columns/columnMapping';
import {inferConditionColumn} from './columns/columnValues';
import type {ImportSourceType} from './columns/fileFormats';
import type {ImportTable} from './file/readImportTable';
import type {DateOrder} from './values/parseDate';

/** How to read a table: what its header implies, and the user's answers. */
export interface ImportOptions {
  sourceType: ImportSourceType;
  mapping: ColumnMapping;
  /** null detects the order from the file's dates. */
  dateOrder: DateOrder | null;
  /** The airframe name for rows that have none. */
  defaultAirframe: string | null;
  /** The airframe name that each simulator model credits. */
  simulatorAirframes: Readonly<Record<string, string>>;
  /** Whose rows to import when the file names several people. */
  person: string | null;
  /** The names are not the aviator's own, so every row is imported. */
  includesEveryPerson: boolean;
}

export function createImportOptions(table: ImportTable): ImportOptions {
  const {headers, format} = table;
  const mapping = inferConditionColumn(
    table,
    detectColumnMapping(headers, format),
  );
  const hasArmyLayout =
    format.name === 'spreadsheet' && mapping.includes('condition');
  return {
    sourceType: hasArmyLayout ? 'flightRecords' : format.sourceType,
    mapping,
    dateOrder: null,
    defaultAirframe: null,
    simulatorAirframes: {},
    person: null,
    includesEveryPerson: false,
  };
}
