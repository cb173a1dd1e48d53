/** Adds `Day hours`, `Day hrs` and `Day time` for `Day`. */
function addUnitSuffixes(aliases: string[]): string[] {
  return aliases.flatMap(alias => [
    alias,
    `${alias} hours`,
    `${alias} hrs`,
    `${alias} time`,
  ]);
}

/** The headers of each field. When a file has several of them, the earliest listed is used. */
// prettier-ignore
export const COLUMN_ALIASES = {
  date: ['Date flown', 'FLT_DATE', 'Flight date', 'Date of flight', 'Date'],
  airframe: [
    'Airframe', 'ACFT_MDS', 'MDS', 'Aircraft type', 'ACFT type', 'A/C type', 'Aircraft model',
    'Model', 'Make and model', 'Make/model', 'Aircraft make and model', 'ACFT', 'Aircraft', 'A/C',
    'Helicopter', 'Type',
  ],
  tail: [
    'Tail', 'Tail number', 'Tail no', 'Tail num', 'SERIAL_NUM', 'Serial number', 'Serial no',
    'Serial', 'Registration', 'Reg', 'Aircraft ID', 'Aircraft ident', 'Ident',
  ],
  mission: ['Mission', 'MI_ID', 'Mission ID', 'Mission type', 'Mission symbol', 'MSN', 'MI'],
  dutyPosition: ['Duty', 'Duty position', 'Duty pos', 'Duty symbol', 'DS_ID', 'Crew position', 'Position', 'DS'],
  total: [
    'Time flown', 'HRS', 'HR', 'Hours', 'Hours flown', 'Flight time', 'Flight hours', 'Flt time',
    'Flt hrs', 'Duration', 'Total flight time', 'Total duration', ...addUnitSuffixes(['Total']),
  ],
  day: addUnitSuffixes(['Day', 'D']),
  nightUnaided: addUnitSuffixes(['Night unaided', 'Unaided', 'Unaided night', 'Night', 'N']),
  nightIncludingAided: ['Total night', 'Night total'],
  nvg: addUnitSuffixes([
    'NVG', 'NG', 'NVGs', 'Goggles', 'Goggle', 'Night goggle', 'Night goggles', 'Night NVG',
    'Night vision goggles', 'Night vision goggle', 'Night aided', 'Aided',
  ]),
  nvs: addUnitSuffixes(['NVS', 'NS', 'Night system', 'Night systems', 'Night NVS', 'Night vision system', 'FLIR']),
  hood: addUnitSuffixes([
    'Hood', 'Hooded', 'Simulated instrument', 'Sim instrument', 'Sim inst', 'Instrument simulated',
    'Instrument sim', 'H',
  ]),
  actualInstrument: addUnitSuffixes(['Actual instrument', 'Actual inst', 'Actual', 'IMC', 'Wx', 'Weather', 'W']),
  combat: addUnitSuffixes(['Combat', 'CBT']),
  simulator: addUnitSuffixes(['Simulator', 'Sim', 'Flight simulator', 'Ground simulator', 'SFTS']),
  simulatorCondition: ['Simulator condition', 'Sim condition'],
  condition: [
    'Condition', 'FS_ID', 'FS', 'Flight symbol', 'Flight condition', 'Flt cond', 'Cond',
    'Flight mode', 'Mode', 'Conditions',
  ],
  seat: ['Seat'],
  tags: ['Tags', 'Tag', 'Labels'],
  remarks: ['Remarks', 'Remark', 'Comments', 'Comment', 'Notes', 'Note'],
  person: ['Name', 'Crewmember', 'Crewmember name', 'Aviator'],
} satisfies Record<string, string[]>;

export type ImportField = keyof typeof COLUMN_ALIASES;

export const IMPORT_FIELDS = Object.keys(COLUMN_ALIASES) as ImportField[];

/** A unit or format in brackets, as in `Day (hrs)`, `Date (dd/mm/yy)` and `[Hours]NVS`. */
const UNIT_NOTE =
  /[([](?:h|hrs?|hours|decimal|hh?:mm|local|utc|text|[dmy/.\s-]{6,12})[)\]]/g;

/** Returns the key by which headers are compared: without case, spacing, punctuation or unit. */
export function getHeaderKey(header: string): string {
  return header
    .toLowerCase()
    .replace(UNIT_NOTE, '')
    .replace(/[^a-z0-9]/g, '');
}
