import type {ImportJob} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {t} from '@i18n/i18n';
import {undoImport} from '@store/importUndoActions';
import {useState} from 'react';
import {useAsyncAction} from '../useAsyncAction';
import {useLogbook} from '../useLogbook';
import {useRuntime} from '../useRuntime';

export interface UndoTarget {
  job: ImportJob;
  /** How many of the job's flights are still in the logbook. */
  flightCount: number;
}

export function useImportHistory() {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  const jobs = useLogbook(state => state.importJobs);
  // The target outlives `isConfirming`, so that the dialog keeps its text while it closes.
  const [undoTarget, setUndoTarget] = useState<UndoTarget | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestUndo(job: ImportJob) {
    const flights = logbook
      .getState()
      .flights.filter(flight => flight.importJobId === job.id);
    setUndoTarget({job, flightCount: flights.length});
    setIsConfirming(true);
  }

  const undoAction = useAsyncAction(async () => {
    if (undoTarget) {
      await undoImport(logbook, undoTarget.job.id);
      setIsConfirming(false);
      showToast(t('import.history.undone'));
    }
  });

  return {
    jobs,
    undoTarget,
    isConfirming,
    requestUndo,
    cancelUndo: () => setIsConfirming(false),
    undoAction,
  };
}
