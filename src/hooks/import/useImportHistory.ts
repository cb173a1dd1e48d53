import type {ImportJob} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useRecordModal} from '@hooks/useRecordModal';
import {t} from '@i18n/i18n';
import {undoImport} from '@store/importUndoActions';
import {useLogbook} from '../useLogbook';
import {useProgressAction} from '../useProgressAction';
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
  const undoDialog = useRecordModal<UndoTarget>();

  function requestUndo(job: ImportJob) {
    const flights = logbook
      .getState()
      .flights.filter(flight => flight.importJobId === job.id);
    undoDialog.open({job, flightCount: flights.length});
  }

  const undoAction = useProgressAction(async runTask => {
    if (undoDialog.record) {
      await undoImport(logbook, undoDialog.record.job.id, runTask);
      undoDialog.close();
      showToast(t('import.history.undone'));
    }
  });

  function cancelUndo() {
    undoAction.cancel();
    undoDialog.close();
  }

  return {jobs, undoDialog, requestUndo, undoAction, cancelUndo};
}
