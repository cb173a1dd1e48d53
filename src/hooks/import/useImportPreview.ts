import {
  previewImport,
  validateColumnMapping,
  type ImportOptions,
  type ImportPreview,
  type ImportTable,
} from '@bladetime/core';
import {useEffect, useState} from 'react';
import {runInTimeSlices} from '../runInTimeSlices';
import {useLogbook} from '../useLogbook';
import {useToday} from '../useToday';

/** Keeps a preview up to date with `options` and the logbook. The previous one stays until the next is ready. */
export function useImportPreview(table: ImportTable, options: ImportOptions) {
  const today = useToday();
  const flights = useLogbook(state => state.flights);
  const [completed, setCompleted] = useState<{
    options: ImportOptions;
    preview: ImportPreview;
  }>();
  const [fraction, setFraction] = useState(0);
  const [error, setError] = useState<unknown>();
  const mappingError = validateColumnMapping(options.mapping);

  useEffect(() => {
    if (mappingError) {
      return;
    }
    const controller = new AbortController();
    runInTimeSlices(
      previewImport(table, options, {today, flights}),
      setFraction,
      controller.signal,
    ).then(
      preview => {
        setCompleted({options, preview});
        setFraction(0);
      },
      taskError => controller.signal.aborted || setError(taskError),
    );
    return () => controller.abort();
  }, [table, options, mappingError, today, flights]);

  // Rethrown during render so that the error boundary shows the recovery screen.
  if (error) {
    throw error;
  }
  const isOutdated = !mappingError && completed?.options !== options;
  return {
    mappingError,
    preview: mappingError ? undefined : completed?.preview,
    checkFraction: isOutdated ? fraction : null,
  };
}
