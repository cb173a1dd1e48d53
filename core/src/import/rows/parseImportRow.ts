import type {CalendarDate} from '../../calendar';
import {getTotalTenths, normalizeTags} from '../../records';
import {readCell} from '../columns/columnLayout';
import {hasText, type CsvRow} from '../csv/parseCsvLines';
import {parseTagList} from '../csv/tagList';
import {parseMissionSymbol} from '../values/armySymbols';
import {fitFreeText} from '../values/fitFreeText';
import {parseTail} from '../values/parseTail';
import {assertValidCandidate} from './assertValidCandidate';
import {
  computeImportHash,
  type ImportCandidate,
  type ImportedFlight,
} from './importCandidate';
import {readCategoryColumns} from './readCategoryColumns';
import {readConditionGroups} from './readConditionGroups';
import {readText} from './readText';
import type {RowContext} from './rowContext';
import {RowError} from './RowError';

function assertCellsAligned(
  {cells, hasUnmatchedQuote}: CsvRow,
  columnCount: number,
): void {
  if (hasUnmatchedQuote) {
    throw new RowError({code: 'unmatchedQuote'});
  }
  // An unquoted delimiter, as in 1,5, shifts every later value into the wrong column.
  if (cells.length > columnCount && cells.slice(columnCount).some(hasText)) {
    throw new RowError({code: 'extraCells'});
  }
}

function readDate(cells: readonly string[], context: RowContext): CalendarDate {
  const text = readCell(cells, context.columns.date);
  const parsedDate = context.datesByText.get(text);
  const date = parsedDate?.[context.dateOrder];
  if (date) {
    return date;
  }
  if (parsedDate?.monthFirst || parsedDate?.dayFirst) {
    throw new RowError({code: 'dateOrderMismatch', text});
  }
  throw new RowError(
    text ? {code: 'dateInvalid', text} : {code: 'dateMissing'},
  );
}

/** Returns the one or more flights of `row`, or throws a `RowError`. */
export function parseImportRow(
  row: CsvRow,
  context: RowContext,
): ImportCandidate[] {
  const {cells, line} = row;
  const {columns, table, options} = context;
  assertCellsAligned(row, table.headers.length);

  const date = readDate(cells, context);
  const tail = readText(cells, columns.tail, context);
  const airframe = context.airframeResolver.resolveModel(
    readText(cells, columns.airframe, context) ||
      (table.airframesByTail.get(tail.toUpperCase()) ?? ''),
  );
  const missionText = readText(cells, columns.mission, context);
  const missionSymbol =
    options.sourceType === 'otherLogbook'
      ? undefined
      : parseMissionSymbol(missionText);
  const {mission, remarks, hasTruncatedRemarks} = fitFreeText(
    missionSymbol?.mission ?? missionText,
    readText(cells, columns.remarks, context),
  );
  const rowTags = airframe.seatTags.concat(
    missionSymbol?.tag ?? [],
    parseTagList(readText(cells, columns.tags, context)),
  );

  const readSegments =
    context.conditionGroups.length > 0
      ? readConditionGroups
      : readCategoryColumns;
  const segments = readSegments(cells, airframe.isSimulator, context);
  if (segments.length === 0) {
    throw new RowError({code: 'durationMissing'});
  }

  return segments.map((segment, segmentIndex) => {
    const {durationTenths} = segment;
    if (missionSymbol?.isCombat) {
      durationTenths.combat ||= getTotalTenths(durationTenths);
    }
    const flight: ImportedFlight = {
      date,
      airframeId: airframe.id,
      tail: (context.isVerbatim || !tail ? tail : parseTail(tail)) || null,
      mission,
      dutyPosition: segment.dutyPosition,
      durationTenths,
      simulatorCondition: segment.simulatorCondition,
      tags: normalizeTags(rowTags.concat(segment.tags)),
      remarks,
    };
    const candidate: ImportCandidate = {
      line,
      segmentIndex,
      flight,
      airframeName: airframe.name,
      importHash: computeImportHash(flight),
      addsInstrumentToDay: segment.addsInstrumentToDay ?? false,
      hasTruncatedRemarks,
    };
    assertValidCandidate(candidate, context.dateLimits);
    return candidate;
  });
}
