import {
  DEFAULT_IMPORT_DECISIONS,
  getCandidateKey,
  type DayConflict,
  type DayResolution,
  type ImportCandidate,
} from '@bladetime/core';
import {useState} from 'react';

export function useImportDecisions() {
  const [decisions, setDecisions] = useState(DEFAULT_IMPORT_DECISIONS);

  function toggleDuplicate(candidate: ImportCandidate) {
    setDecisions(current => {
      const key = getCandidateKey(candidate);
      const forcedCandidateKeys = new Set(current.forcedCandidateKeys);
      if (!forcedCandidateKeys.delete(key)) {
        forcedCandidateKeys.add(key);
      }
      return {...current, forcedCandidateKeys};
    });
  }

  function resolveConflicts(
    conflicts: readonly DayConflict[],
    resolution: DayResolution,
  ) {
    setDecisions(current => {
      const dayResolutions = new Map(current.dayResolutions);
      conflicts.forEach(({key}) => dayResolutions.set(key, resolution));
      return {...current, dayResolutions};
    });
  }

  return {
    decisions,
    toggleDuplicate,
    resolveConflicts,
  };
}
