import {
  createImportOptions,
  DEFAULT_IMPORT_DECISIONS,
  planImport,
  summarizeCandidates,
  type ImportDecisions,
  type ImportOptions,
  type ImportPlan,
  type ImportPreview,
  type ImportTotals,
} from '@bladetime/core';
import {commitImport, type ImportResult} from '@store/importActions';
import {useMemo, useState} from 'react';
import {useDiscardGuard} from '../useDiscardGuard';
import {useProgressAction} from '../useProgressAction';
import {useRuntime} from '../useRuntime';
import {useImportDecisions} from './useImportDecisions';
import type {ImportFile} from './useImportFile';
import {useImportPreview} from './useImportPreview';

export interface PlannedImport {
  preview: ImportPreview;
  plan: ImportPlan;
  totals: ImportTotals;
}

function buildPlannedImport(
  preview: ImportPreview,
  decisions: ImportDecisions,
): PlannedImport {
  const plan = planImport(preview.candidates, preview, decisions);
  return {preview, plan, totals: summarizeCandidates(plan.addedCandidates)};
}

/** The state of one file from its preview to its confirmation. */
export function useImportReview(
  file: ImportFile,
  onImported: (result: ImportResult) => void,
) {
  const {logbook} = useRuntime();
  const [initialOptions] = useState(() => createImportOptions(file.table));
  const [options, setOptions] = useState(initialOptions);
  const {decisions, toggleDuplicate, resolveConflicts} = useImportDecisions();
  const {preview, mappingError, checkFraction} = useImportPreview(
    file.table,
    options,
  );
  const plannedImport = useMemo(
    () => preview && buildPlannedImport(preview, decisions),
    [preview, decisions],
  );

  const confirmAction = useProgressAction(
    async (runTask, parsedImport: ImportPreview) => {
      const {sourceType} = options;
      const request = {
        fileName: file.name,
        sourceType,
        parsedImport,
        decisions,
      };
      onImported(await commitImport(logbook, request, runTask));
    },
  );

  const hasEdits =
    options !== initialOptions || decisions !== DEFAULT_IMPORT_DECISIONS;
  const {dialogProps} = useDiscardGuard(hasEdits || confirmAction.isBusy);

  return {
    file,
    options,
    decisions,
    mappingError,
    plannedImport,
    checkFraction,
    isSaving: confirmAction.isBusy,
    saveFraction: confirmAction.fraction,
    discardDialogProps: dialogProps,
    updateOptions: (changes: Partial<ImportOptions>) =>
      setOptions(current => ({...current, ...changes})),
    toggleDuplicate,
    resolveConflicts,
    confirmImport: () => preview && confirmAction.run(preview),
  };
}

export type ImportReview = ReturnType<typeof useImportReview>;
