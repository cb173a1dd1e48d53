import {getHeaderKey, type ImportField} from './columnAliases';

export const IMPORT_SOURCE_TYPES = [
  'flightRecords',
  'form2408',
  'otherLogbook',
] as const;

export type ImportSourceType = (typeof IMPORT_SOURCE_TYPES)[number];

export interface FileFormat {
  name:
    | 'bladetime'
    | 'myFlightbook'
    | 'logTen'
    | 'foreFlight'
    | 'form2408'
    | 'flightRecords'
    | 'spreadsheet';
  sourceType: ImportSourceType;
  /** A file has this format when it has every header of any one signature. */
  signatures: string[][];
  /** Take precedence over `COLUMN_ALIASES`. */
  aliases: Partial<Record<ImportField, string[]>>;
}

/**
 * In order of precedence. `Aircraft ID` and `Total Time` alone identify no app: an aviator's own
 * spreadsheet can have both, and its Night is unaided.
 */
const FILE_FORMATS: FileFormat[] = [
  {
    name: 'bladetime',
    sourceType: 'otherLogbook',
    signatures: [['Airframe', 'Night unaided', 'Simulator condition']],
    aliases: {},
  },
  {
    name: 'myFlightbook',
    sourceType: 'otherLogbook',
    signatures: [
      ['ICAO Model'],
      ['Total Flight Time', 'Ground Simulator'],
      ['Night Vision Time (Goggles)'],
    ],
    aliases: {
      airframe: ['ICAO Model'],
      tail: ['Tail Number'],
      total: ['Total Flight Time'],
      nightIncludingAided: ['Night'],
      nvg: ['Night Vision Time (Goggles)'],
      nvs: ['Night Vision Time (FLIR)'],
      simulator: ['Ground Simulator'],
      remarks: ['Comments'],
    },
  },
  {
    name: 'logTen',
    sourceType: 'otherLogbook',
    signatures: [
      ['Aircraft Type', 'Total Time', 'Aircraft ID', 'NVG'],
      ['Aircraft Type', 'Total Time', 'Sim Inst'],
      ['Aircraft Type', 'Total Time', 'Actual Inst'],
      ['flight_totalTime'],
    ],
    aliases: {
      date: ['flight_flightDate'],
      airframe: ['aircraftType_type', 'flight_selectedAircraftType'],
      tail: ['Aircraft ID', 'aircraft_aircraftID', 'flight_selectedAircraftID'],
      total: ['Total Time', 'flight_totalTime'],
      nightIncludingAided: ['Night', 'flight_night'],
      nvg: ['flight_nightVisionGoggle'],
      hood: ['flight_simulatedInstrument'],
      actualInstrument: ['flight_actualInstrument'],
      simulator: ['flight_simulator'],
      remarks: ['flight_remarks'],
    },
  },
  {
    name: 'foreFlight',
    sourceType: 'otherLogbook',
    signatures: [
      ['AircraftID', 'TotalTime', 'NVG'],
      ['AircraftID', 'TotalTime', 'SimulatedFlight'],
      ['AircraftID', 'TotalTime', 'PilotComments'],
    ],
    aliases: {
      tail: ['AircraftID'],
      total: ['TotalTime'],
      nightIncludingAided: ['Night'],
      simulator: ['SimulatedFlight'],
      remarks: ['PilotComments'],
    },
  },
  {
    name: 'form2408',
    sourceType: 'form2408',
    signatures: [
      ['FS', 'HR'],
      ['FS 1', 'HR 1'],
      ['SERIAL NUMBER', 'MODEL', 'MISSION ID'],
    ],
    aliases: {seat: ['S']},
  },
  {
    name: 'flightRecords',
    sourceType: 'flightRecords',
    signatures: [
      ['ACFT', 'DATE FLOWN'],
      ['ACFT_MDS'],
      ['FS_ID'],
      ['FS'],
      ['CONDITION'],
    ],
    aliases: {},
  },
];

const SPREADSHEET_FORMAT: FileFormat = {
  name: 'spreadsheet',
  sourceType: 'otherLogbook',
  signatures: [],
  aliases: {},
};

export function detectFileFormat(headers: readonly string[]): FileFormat {
  const headerKeys = new Set(headers.map(getHeaderKey));
  const hasHeaders = (signature: string[]) =>
    signature.every(header => headerKeys.has(getHeaderKey(header)));
  return (
    FILE_FORMATS.find(format => format.signatures.some(hasHeaders)) ??
    SPREADSHEET_FORMAT
  );
}
