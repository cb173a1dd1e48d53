import {
  CONDITIONS,
  createDuration,
  separateInstrumentTime,
  type Condition,
} from '../../records';
import type {FlightSegment} from './importCandidate';

/** Most specific first: a session logged as both day and hood was flown under the hood. */
const CONDITIONS_BY_PRECEDENCE: readonly Condition[] = [
  'nvg',
  'nvs',
  'hood',
  'actualInstrument',
  'nightUnaided',
  'day',
];

/** Drops a segment's aircraft time. A condition is kept only when it covers the whole session. */
export function keepSimulatorTime({
  dutyPosition,
  durationTenths,
  simulatorCondition,
  tags,
}: FlightSegment): FlightSegment {
  const {simulator} = durationTenths;
  return {
    dutyPosition,
    tags,
    durationTenths: createDuration({simulator}),
    simulatorCondition:
      simulatorCondition ??
      CONDITIONS_BY_PRECEDENCE.find(
        condition => durationTenths[condition] === simulator,
      ) ??
      null,
  };
}

/** Converts aircraft time to one simulator session per condition, with the same sum. */
export function convertToSimulatorSegments({
  dutyPosition,
  durationTenths,
  tags,
}: FlightSegment): FlightSegment[] {
  const tenthsByCondition = separateInstrumentTime(durationTenths);
  return CONDITIONS.filter(condition => tenthsByCondition[condition] > 0).map(
    condition => ({
      dutyPosition,
      durationTenths: createDuration({simulator: tenthsByCondition[condition]}),
      simulatorCondition: condition,
      tags,
    }),
  );
}
