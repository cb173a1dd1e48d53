import {getTotalTenths, type Flight, type VersionField} from '../../records';

/** The fields that can differ between the flights of one row. */
export interface FlightSegment extends Pick<
  Flight,
  'dutyPosition' | 'durationTenths' | 'simulatorCondition' | 'tags'
> {
  addsInstrumentToDay?: boolean;
}

/** The fields of a flight that a file provides. */
export type ImportedFlight = Omit<
  Flight,
  VersionField | 'id' | 'source' | 'importHash' | 'importJobId'
>;

/** A flight read from a file and not yet compared with the logbook. */
export interface ImportCandidate {
  line: number;
  /** Its index among the flights of its row. */
  segmentIndex: number;
  flight: ImportedFlight;
  airframeName: string;
  importHash: string;
  /** The file lists hood or weather beside day, and `flight` also counts it as day. */
  addsInstrumentToDay: boolean;
  hasTruncatedRemarks: boolean;
}

/**
 * Joins date, airframe, total and mission. A simulator session has a total of 0, so its simulator
 * time is used instead; otherwise sessions of any length would match.
 */
export function computeImportHash({
  date,
  airframeId,
  durationTenths,
  mission,
}: ImportedFlight): string {
  const total =
    getTotalTenths(durationTenths) || `sim${durationTenths.simulator}`;
  return `${date}|${airframeId}|${total}|${mission.trim().toLowerCase()}`;
}

export function getImportHashDate(importHash: string): string {
  return importHash.slice(0, importHash.indexOf('|'));
}
