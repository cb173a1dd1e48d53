import {
  getTotalTenths,
  type Condition,
  type DurationTenths,
} from '../../records';
import {readCell} from '../columns/columnLayout';
import {parseConditionSymbol, parseSeatTags} from '../values/armySymbols';
import type {FlightSegment} from './importCandidate';
import {readText} from './readText';
import {
  computeExcessHoodTenths,
  computeMissingDayTenths,
} from './reconcileTotal';
import type {RowContext} from './rowContext';
import {RowError} from './RowError';
import {
  convertToSimulatorSegments,
  keepSimulatorTime,
} from './simulatorSegments';

function readDuration(
  cells: readonly string[],
  {columns, hoursReader}: RowContext,
): DurationTenths {
  const nvg = hoursReader.readTenths(cells, columns.nvg) ?? 0;
  const nvs = hoursReader.readTenths(cells, columns.nvs) ?? 0;
  const night = hoursReader.readTenths(cells, columns.nightIncludingAided) ?? 0;
  return {
    day: hoursReader.readTenths(cells, columns.day) ?? 0,
    nightUnaided:
      hoursReader.readTenths(cells, columns.nightUnaided) ??
      Math.max(0, night - nvg - nvs),
    nvg,
    nvs,
    hood: hoursReader.readTenths(cells, columns.hood) ?? 0,
    actualInstrument:
      hoursReader.readTenths(cells, columns.actualInstrument) ?? 0,
    combat: hoursReader.readTenths(cells, columns.combat) ?? 0,
    simulator: hoursReader.readTenths(cells, columns.simulator) ?? 0,
  };
}

function readSimulatorCondition(
  cells: readonly string[],
  {columns}: RowContext,
): Condition | null {
  const text = readCell(cells, columns.simulatorCondition);
  if (text === '') {
    return null;
  }
  const symbol = parseConditionSymbol(text);
  if (!symbol) {
    throw new RowError({code: 'conditionInvalid', text});
  }
  return symbol.condition;
}

function hasOnlySimulatorTime(
  duration: DurationTenths,
  totalTenths: number | null,
  {columns}: RowContext,
): boolean {
  // Logbook apps leave a session's total blank, yet fill in its night and instrument time.
  const isTotalRequired =
    columns.total !== undefined && columns.day === undefined;
  const aircraftTenths =
    totalTenths ?? (isTotalRequired ? 0 : getTotalTenths(duration));
  return aircraftTenths === 0 || aircraftTenths === duration.simulator;
}

/** Reads a row that has one column per time category. */
export function readCategoryColumns(
  cells: readonly string[],
  isSimulator: boolean,
  context: RowContext,
): FlightSegment[] {
  const {columns, hoursReader, isVerbatim} = context;
  const initialRoundedCount = hoursReader.roundedCount;
  const durationTenths = readDuration(cells, context);
  const totalTenths = hoursReader.readTenths(cells, columns.total);
  const segment: FlightSegment = {
    dutyPosition: readText(cells, columns.dutyPosition, context),
    durationTenths,
    simulatorCondition:
      durationTenths.simulator > 0
        ? readSimulatorCondition(cells, context)
        : null,
    tags: parseSeatTags(readCell(cells, columns.seat)),
    addsInstrumentToDay: false,
  };
  if (
    durationTenths.simulator > 0 &&
    !isVerbatim &&
    (isSimulator || hasOnlySimulatorTime(durationTenths, totalTenths, context))
  ) {
    return [keepSimulatorTime(segment)];
  }

  // Each rounded cell is off by at most half a tenth.
  const toleranceTenths = (hoursReader.roundedCount - initialRoundedCount) / 2;
  const hasDayColumn = columns.day !== undefined;
  const missingDayTenths = computeMissingDayTenths(durationTenths, {
    totalTenths,
    hasDayColumn,
    toleranceTenths,
  });
  durationTenths.day += missingDayTenths;
  segment.addsInstrumentToDay = hasDayColumn && missingDayTenths > 0;
  if (toleranceTenths > 0) {
    durationTenths.hood -= computeExcessHoodTenths(
      durationTenths,
      toleranceTenths,
    );
  }
  return isSimulator ? convertToSimulatorSegments(segment) : [segment];
}
