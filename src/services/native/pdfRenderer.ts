import {moveFile} from '@dr.pogodin/react-native-fs';
import {PdfTimeoutError} from '@services/PdfTimeoutError';
import type {PdfRenderer} from '@services/types';
import {generatePDF} from 'react-native-html-to-pdf';
import {prepareTemporaryPath, toFileUri} from './temporaryFiles';

const US_LETTER_POINTS = {width: 612, height: 792};

function throwRenderError(error: Error & {code?: string}): never {
  throw error.code === 'PDF_CONVERSION_TIMEOUT'
    ? new PdfTimeoutError(error.message)
    : error;
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(fileName, html) {
    const {filePath} = await generatePDF({
      html,
      ...US_LETTER_POINTS,
      // The iOS defaults are 10 points of padding, a beige page and no CSS backgrounds.
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }).catch(throwRenderError);
    // The fileName option cannot name the file: on Android the library appends random digits.
    const path = await prepareTemporaryPath(fileName);
    await moveFile(filePath, path);
    return toFileUri(path);
  },
};
