import type {Report} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {Callout} from '@components/molecules/Callout';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {Sheet} from '@components/organisms/Sheet';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {useReportExport} from '@hooks/reports/useReportExport';
import {useIsFocused} from '@react-navigation/native';
import {joinTextParts} from '@screens/shared/statusMappers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** A chip that opens the export sheet, which stays open so that both formats can be shared. */
export function ExportChip({report}: {report: Report}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The sheet would otherwise cover the Unlock screen that a PDF export can open.
  const isFocused = useIsFocused();
  const reportExport = useReportExport(report);
  const {isExportingPdf, isExportingCsv} = reportExport;
  return (
    <>
      <Chip
        label={t('reports.export.open')}
        icon={faArrowUpFromBracket}
        isAction
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen && isFocused}
        title={t(`reports.titles.${report.kind}`)}
        subtitle={joinTextParts([
          reportExport.scope,
          t('reports.flightCount', {count: report.totals.flightCount}),
        ])}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              label={t('reports.export.pdf')}
              icon={faFilePdf}
              isBusy={isExportingPdf}
              isDisabled={isExportingCsv}
              onPress={reportExport.exportPdf}
            />
            <Button
              variant="secondary"
              label={t('reports.export.csv')}
              icon={faFileCsv}
              isBusy={isExportingCsv}
              isDisabled={isExportingPdf}
              onPress={reportExport.exportCsv}
            />
          </>
        }>
        <SwitchRow
          title={t('reports.export.includeRemarks')}
          subtitle={t('reports.export.includeRemarksHint')}
          isOn={reportExport.includesRemarks}
          onChange={reportExport.setIncludesRemarks}
        />
        <Callout message={t('reports.disclaimer')} />
      </Sheet>
    </>
  );
}
