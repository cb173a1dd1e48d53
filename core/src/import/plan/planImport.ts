import type {Flight} from '../../records';
import type {ImportCandidate} from '../rows/importCandidate';
import type {DayConflict, ImportMatches} from './matchStoredFlights';

export const DAY_RESOLUTIONS = ['keepStored', 'useFile', 'keepBoth'] as const;

export type DayResolution = (typeof DAY_RESOLUTIONS)[number];

export interface ImportDecisions {
  /** The `getCandidateKey` of each duplicate to import anyway. */
  forcedCandidateKeys: ReadonlySet<string>;
  /** By `DayConflict.key`. */
  dayResolutions: ReadonlyMap<string, DayResolution>;
}

export const DEFAULT_IMPORT_DECISIONS: ImportDecisions = {
  forcedCandidateKeys: new Set(),
  dayResolutions: new Map(),
};

export interface ImportPlan {
  /** In file order. */
  addedCandidates: readonly ImportCandidate[];
  replacedFlights: readonly Flight[];
  /** Rows that add at least one flight. */
  importedRowCount: number;
  /** Valid rows that add none. */
  duplicateRowCount: number;
}

/** Identifies a candidate across previews of one file. */
export function getCandidateKey({line, segmentIndex}: ImportCandidate): string {
  return `${line}.${segmentIndex}`;
}

/** The default changes nothing, so it can neither double nor delete a flight. */
export function getDayResolution(
  decisions: ImportDecisions,
  conflict: DayConflict,
): DayResolution {
  return decisions.dayResolutions.get(conflict.key) ?? 'keepStored';
}

/** The candidates of one row are adjacent. */
function countRows(candidates: readonly ImportCandidate[]): number {
  return candidates.filter(
    ({line}, index) => line !== candidates[index + 1]?.line,
  ).length;
}

export function planImport(
  candidates: readonly ImportCandidate[],
  {duplicates, conflicts}: ImportMatches,
  decisions: ImportDecisions,
): ImportPlan {
  const selectConflicts = (resolution: DayResolution) =>
    conflicts.filter(
      conflict => getDayResolution(decisions, conflict) === resolution,
    );
  const skippedCandidates = new Set([
    ...[...duplicates.keys()].filter(
      candidate =>
        !decisions.forcedCandidateKeys.has(getCandidateKey(candidate)),
    ),
    ...selectConflicts('keepStored').flatMap(conflict => conflict.candidates),
  ]);
  const addedCandidates = candidates.filter(
    candidate => !skippedCandidates.has(candidate),
  );
  const importedRowCount = countRows(addedCandidates);

  return {
    addedCandidates,
    replacedFlights: selectConflicts('useFile').flatMap(
      conflict => conflict.storedFlights,
    ),
    importedRowCount,
    duplicateRowCount: countRows(candidates) - importedRowCount,
  };
}
