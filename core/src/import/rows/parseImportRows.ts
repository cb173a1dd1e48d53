import type {CalendarDate} from '../../calendar';
import {runSubtask, visitInBatches, type Task} from '../../task';
import type {CsvRow} from '../csv/parseCsvLines';
import type {ImportTable} from '../file/readImportTable';
import type {ImportOptions} from '../importOptions';
import type {AmbiguousDate} from '../values/detectDateOrder';
import type {DateOrder} from '../values/parseDate';
import {classifyRow} from './classifyRow';
import type {ImportCandidate} from './importCandidate';
import {parseImportRow} from './parseImportRow';
import {buildRowContext, type RowContext} from './rowContext';
import {RowError, type RowErrorReason} from './RowError';

export interface RejectedRow {
  line: number;
  cells: readonly string[];
  reason: RowErrorReason;
}

/** Each row of the table yields candidates, is rejected, or is in one of the row counts. */
interface RowResults {
  candidates: ImportCandidate[];
  rejectedRows: RejectedRow[];
  /** Subtotals and repeated headers. */
  ignoredRowCount: number;
  otherPersonRowCount: number;
  roundedValueCount: number;
}

/** What the file leaves for the user to decide. A question stays listed once it is answered. */
interface ImportQuestions {
  people: readonly string[];
  hasRowsWithoutAirframe: boolean;
  simulatorModels: readonly string[];
  ambiguousDate: AmbiguousDate | null;
}

export interface ParsedImport extends RowResults {
  dateOrder: DateOrder;
  questions: ImportQuestions;
}

function addFlightRow(
  results: RowResults,
  row: CsvRow,
  context: RowContext,
): void {
  const initialRoundedCount = context.hoursReader.roundedCount;
  try {
    results.candidates.push(...parseImportRow(row, context));
    results.roundedValueCount +=
      context.hoursReader.roundedCount - initialRoundedCount;
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    results.rejectedRows.push({...row, reason: error.reason});
  }
}

function* collectRowResults(context: RowContext): Task<RowResults> {
  const results: RowResults = {
    candidates: [],
    rejectedRows: [],
    ignoredRowCount: 0,
    otherPersonRowCount: 0,
    roundedValueCount: 0,
  };
  // Reading a second table with the first one's columns would put hours in the wrong category.
  let isUnderDifferentHeader = false;

  yield* visitInBatches(context.table.rows, row => {
    const kind = classifyRow(row.cells, context);
    if (kind === 'repeatedHeader' || kind === 'differentHeader') {
      isUnderDifferentHeader = kind === 'differentHeader';
      results.ignoredRowCount += 1;
    } else if (kind === 'subtotal') {
      results.ignoredRowCount += 1;
    } else if (isUnderDifferentHeader) {
      results.rejectedRows.push({...row, reason: {code: 'differentHeader'}});
    } else if (kind === 'personMissing') {
      results.rejectedRows.push({...row, reason: {code: kind}});
    } else if (kind === 'otherPerson') {
      results.otherPersonRowCount += 1;
    } else {
      addFlightRow(results, row, context);
    }
  });
  return results;
}

export function* parseImportRows(
  table: ImportTable,
  options: ImportOptions,
  today: CalendarDate,
): Task<ParsedImport> {
  const context = yield* runSubtask(
    buildRowContext(table, options, today),
    0,
    0.2,
  );
  const results = yield* runSubtask(collectRowResults(context), 0.2, 1);
  const {airframeResolver, people, dateOrder, ambiguousDate} = context;
  return {
    ...results,
    dateOrder,
    questions: {
      people,
      hasRowsWithoutAirframe: airframeResolver.hasRowsWithoutAirframe,
      simulatorModels: [...airframeResolver.simulatorModels],
      ambiguousDate,
    },
  };
}
