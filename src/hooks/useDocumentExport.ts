import {useFileExport} from './useFileExport';
import {useUnlockGate} from './useUnlockGate';

interface DocumentExportOptions {
  baseName: string;
  renderHtml(): string;
  formatCsv(): string;
}

export type DocumentExport = ReturnType<typeof useDocumentExport>;

/** Shares one document as CSV, or as PDF once the app is unlocked. */
export function useDocumentExport({
  baseName,
  renderHtml,
  formatCsv,
}: DocumentExportOptions) {
  const runWhenUnlocked = useUnlockGate();
  const pdfExport = useFileExport(() => ({
    baseName,
    format: 'pdf',
    content: renderHtml(),
  }));
  const csvExport = useFileExport(() => ({
    baseName,
    format: 'csv',
    content: formatCsv(),
  }));

  return {
    exportPdf: () => runWhenUnlocked(pdfExport.run),
    isExportingPdf: pdfExport.isBusy,
    exportCsv: csvExport.run,
    isExportingCsv: csvExport.isBusy,
  };
}
