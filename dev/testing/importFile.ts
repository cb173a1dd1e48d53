import {
  completeTask,
  createImportOptions,
  DEFAULT_IMPORT_DECISIONS,
  previewImport,
  readImportTable,
  toCalendarDate,
  type CalendarDate,
  type ImportDecisions,
  type ImportOptions,
  type ImportPreview,
} from '@bladetime/core';
import {commitImport, type ImportResult} from '@store/importActions';
import {Logbook} from '@store/Logbook';
import {createManualClock} from '../services/manualClock';
import {createMemoryStorage} from '../services/memoryStorage';

export interface ImportAnswers extends Partial<ImportOptions> {
  /** Defaults to the date of the logbook's clock. */
  today?: CalendarDate;
  /** For rows with no airframe, and for every simulator. */
  airframe?: string;
}

interface PreviewedFile {
  options: ImportOptions;
  preview: ImportPreview;
}

/** Runs the Import screen's steps up to the preview, with `answers` in place of the user's. */
export function previewFile(
  logbook: Logbook,
  content: string | Uint8Array,
  {
    today = toCalendarDate(logbook.clock.getNow()),
    airframe,
    ...overrides
  }: ImportAnswers = {},
): PreviewedFile {
  const table = completeTask(
    readImportTable(new Uint8Array(Buffer.from(content))),
  );
  const context = {today, flights: logbook.getState().flights};
  const options = {
    ...createImportOptions(table),
    defaultAirframe: airframe ?? null,
    ...overrides,
  };
  const preview = completeTask(previewImport(table, options, context));
  const {simulatorModels} = preview.questions;
  if (!airframe || simulatorModels.length === 0) {
    return {options, preview};
  }
  options.simulatorAirframes = Object.fromEntries(
    simulatorModels.map(model => [model, airframe]),
  );
  return {
    options,
    preview: completeTask(previewImport(table, options, context)),
  };
}

export function confirmFile(
  logbook: Logbook,
  {options, preview}: PreviewedFile,
  decisions?: Partial<ImportDecisions>,
): Promise<ImportResult> {
  return commitImport(logbook, {
    fileName: 'flights.csv',
    sourceType: options.sourceType,
    parsedImport: preview,
    decisions: {...DEFAULT_IMPORT_DECISIONS, ...decisions},
  });
}

export function importFile(
  logbook: Logbook,
  content: string | Uint8Array,
  answers?: ImportAnswers,
): Promise<ImportResult> {
  return confirmFile(logbook, previewFile(logbook, content, answers));
}

/** Previews `lines` against an empty logbook on 8 Jan 2027. */
export function previewLines(
  lines: readonly string[],
  answers?: ImportAnswers,
) {
  const logbook = new Logbook({
    storage: createMemoryStorage(),
    clock: createManualClock(),
  });
  const {options, preview} = previewFile(logbook, lines.join('\n'), answers);
  return {
    ...preview,
    options,
    flights: preview.candidates.map(({flight}) => flight),
    errors: preview.rejectedRows.map(({line, reason}) => ({line, ...reason})),
  };
}
