import type {Report} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Callout} from '@components/molecules/Callout';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useReportExport} from '@hooks/reports/useReportExport';
import {ExportSheet} from '@screens/shared/ExportSheet';
import {joinTextParts} from '@screens/shared/textMappers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function ExportChip({report}: {report: Report}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const reportExport = useReportExport(report);

  return (
    <>
      <Chip
        label={t('reports.export.open')}
        icon={faArrowUpFromBracket}
        isAction
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet
        isVisible={isSheetVisible}
        title={t(`reports.titles.${report.kind}`)}
        subtitle={joinTextParts([
          reportExport.scope,
          t('reports.flightCount', {count: report.totals.flightCount}),
        ])}
        onClose={() => setIsSheetVisible(false)}
        documentExport={reportExport.documentExport}>
        <SwitchRow
          title={t('reports.export.includeRemarks')}
          subtitle={t('reports.export.includeRemarksHint')}
          isOn={reportExport.includesRemarks}
          onChange={reportExport.setIncludesRemarks}
        />
        <Callout message={t('reports.disclaimer')} />
      </ExportSheet>
    </>
  );
}
