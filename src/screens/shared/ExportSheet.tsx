import {Button} from '@components/atoms/Button';
import {Sheet} from '@components/organisms/Sheet';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import type {DocumentExport} from '@hooks/useDocumentExport';
import {useIsFocused} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

interface ExportSheetProps extends Omit<
  ComponentProps<typeof Sheet>,
  'footer'
> {
  documentExport: DocumentExport;
  isExportDisabled?: boolean;
}

/** Stays open after an export, so that both formats can be shared. */
export function ExportSheet({
  isVisible,
  documentExport,
  isExportDisabled = false,
  ...sheetProps
}: ExportSheetProps) {
  const {t} = useTranslation();
  // The sheet would otherwise cover the Unlock screen that a PDF export can open.
  const isFocused = useIsFocused();
  const {exportPdf, exportCsv, isExportingPdf, isExportingCsv} = documentExport;

  return (
    <Sheet
      isVisible={isVisible && isFocused}
      footer={
        <>
          <Button
            label={t('reports.export.pdf')}
            icon={faFilePdf}
            isBusy={isExportingPdf}
            isDisabled={isExportDisabled || isExportingCsv}
            onPress={exportPdf}
          />
          <Button
            variant="secondary"
            label={t('reports.export.csv')}
            icon={faFileCsv}
            isBusy={isExportingCsv}
            isDisabled={isExportDisabled || isExportingPdf}
            onPress={exportCsv}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
