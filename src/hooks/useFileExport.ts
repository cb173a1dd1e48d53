import {t} from '@i18n/i18n';
import {PdfTimeoutError} from '@services/PdfTimeoutError';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';
import {useRuntime} from './useRuntime';
import {waitForNextFrame} from './waitForNextFrame';

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
} as const;

interface ExportFile {
  /** Without an extension. Any run of characters other than ASCII letters and digits becomes a hyphen. */
  baseName: string;
  format: keyof typeof MIME_TYPES;
  /** HTML for a PDF, otherwise the file's text. */
  content: string;
}

function describeExportError(error: unknown): string {
  return t(
    error instanceof PdfTimeoutError
      ? 'common.pdfTimeout'
      : 'common.exportFailed',
  );
}

/** Returns an action that builds a file, writes it and opens the share sheet. */
export function useFileExport<Args extends unknown[]>(
  buildFile: (...args: Args) => ExportFile | Promise<ExportFile>,
): AsyncAction<Args> {
  const {fileWriter, pdfRenderer, shareSheet} = useRuntime().services;

  async function exportFile(...args: Args) {
    await waitForNextFrame();
    const {baseName, format, content} = await buildFile(...args);
    const fileName = `${baseName.replace(/[^A-Za-z0-9]+/g, '-')}.${format}`;
    const uri =
      format === 'pdf'
        ? await pdfRenderer.renderPdf(fileName, content)
        : await fileWriter.writeTextFile(fileName, content);
    await shareSheet.shareFile({uri, fileName, mimeType: MIME_TYPES[format]});
  }

  return useAsyncAction(exportFile, describeExportError);
}
