export {IMPORT_FIELDS, type ImportField} from './columns/columnAliases';
export {
  remapColumn,
  validateColumnMapping,
  type ColumnMapping,
} from './columns/columnMapping';
export {
  IMPORT_SOURCE_TYPES,
  type ImportSourceType,
} from './columns/fileFormats';
export {
  findUnmappedHoursColumn,
  sampleColumnValues,
} from './columns/columnValues';
export {buildFlightCsvRows} from './csv/flightCsv';
export {formatCsv} from './csv/formatCsv';
export * from './csv/templates';
export * from './file/ImportFileError';
export * from './file/readImportTable';
export * from './importJob';
export * from './importOptions';
export * from './plan/deriveFlightIds';
export * from './plan/matchStoredFlights';
export * from './plan/planImport';
export * from './plan/previewImport';
export * from './plan/summarizeCandidates';
export type {ImportCandidate, ImportedFlight} from './rows/importCandidate';
export type {ParsedImport, RejectedRow} from './rows/parseImportRows';
export type {RowErrorReason} from './rows/RowError';
export type {AmbiguousDate} from './values/detectDateOrder';
export {truncateText} from './values/fitFreeText';
export type {DateOrder} from './values/parseDate';
