import type {Report} from '@bladetime/core';
import {useFileExport} from '@hooks/useFileExport';
import {useLogbook} from '@hooks/useLogbook';
import {useProfile} from '@hooks/useProfile';
import {useToday} from '@hooks/useToday';
import {useUnlockGate} from '@hooks/useUnlockGate';
import {t} from '@i18n/i18n';
import {useState} from 'react';
import {formatReportCsv, renderReportHtml} from '@export/report/reportFiles';
import {formatReportScope} from '@export/report/reportText';

export function useReportExport(report: Report) {
  const profile = useProfile();
  const today = useToday();
  const airframeNames = useLogbook(state => state.airframeNames);
  const runWhenUnlocked = useUnlockGate();
  const [includesRemarks, setIncludesRemarks] = useState(false);

  const options = {profile, today, airframeNames, includesRemarks};
  const scope = formatReportScope(report, airframeNames);
  const baseName = t('reports.fileNames.report', {
    kind: t(`reports.kinds.${report.kind}`),
    scope,
  });
  const pdfExport = useFileExport(() => ({
    baseName,
    format: 'pdf',
    content: renderReportHtml(report, options),
  }));
  const csvExport = useFileExport(() => ({
    baseName,
    format: 'csv',
    content: formatReportCsv(report, options),
  }));

  return {
    scope,
    includesRemarks,
    setIncludesRemarks,
    exportPdf: () => runWhenUnlocked(pdfExport.run),
    isExportingPdf: pdfExport.isBusy,
    exportCsv: csvExport.run,
    isExportingCsv: csvExport.isBusy,
  };
}
