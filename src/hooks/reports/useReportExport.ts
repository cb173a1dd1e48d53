import type {Report} from '@bladetime/core';
import {formatReportCsv, renderReportHtml} from '@export/report/reportFiles';
import {formatReportScope} from '@export/report/reportText';
import {useDocumentExport} from '@hooks/useDocumentExport';
import {useLogbook} from '@hooks/useLogbook';
import {useProfile} from '@hooks/useProfile';
import {useToday} from '@hooks/useToday';
import {t} from '@i18n/i18n';
import {useState} from 'react';

export function useReportExport(report: Report) {
  const profile = useProfile();
  const today = useToday();
  const airframeNames = useLogbook(state => state.airframeNames);
  const [includesRemarks, setIncludesRemarks] = useState(false);

  const options = {profile, today, airframeNames, includesRemarks};
  const scope = formatReportScope(report, airframeNames);
  const documentExport = useDocumentExport({
    baseName: t('reports.fileNames.report', {
      kind: t(`reports.kinds.${report.kind}`),
      scope,
    }),
    renderHtml: () => renderReportHtml(report, options),
    formatCsv: () => formatReportCsv(report, options),
  });

  return {scope, includesRemarks, setIncludesRemarks, documentExport};
}
