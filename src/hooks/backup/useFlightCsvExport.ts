import {buildFlightCsvRows, formatCsv} from '@bladetime/core';
import type {AsyncAction} from '@hooks/useAsyncAction';
import {useFileExport} from '@hooks/useFileExport';
import {useRuntime} from '@hooks/useRuntime';
import {useToday} from '@hooks/useToday';
import {t} from '@i18n/i18n';

/** Returns an action that shares every flight as CSV, oldest first. */
export function useFlightCsvExport(): AsyncAction {
  const {logbook} = useRuntime();
  const today = useToday();
  return useFileExport(() => {
    const {flights, airframeNames} = logbook.getState();
    const rows = buildFlightCsvRows([...flights].reverse(), airframeNames, {
      includesRemarks: true,
    });
    return {
      baseName: t('reports.fileNames.flights', {today}),
      format: 'csv',
      content: formatCsv(rows),
    };
  });
}
