import {generatePDF} from 'react-native-html-to-pdf';
import {files, resetFileSystem} from '../../../dev/testing/memoryFileSystem';
import {pdfRenderer} from './pdfRenderer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/memoryFileSystem'),
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

beforeEach(() => {
  resetFileSystem();
  generatePDF.mockImplementation(async ({html}) => {
    const filePath = '/app data/cache/PDF_8231.pdf';
    files.set(filePath, Buffer.from(html));
    return {filePath};
  });
});

describe('renderPdf', () => {
  it('requests white US Letter pages with no padding', async () => {
    await pdfRenderer.renderPdf('report.pdf', '<p>1.5</p>');

    expect(generatePDF).toHaveBeenLastCalledWith({
      html: '<p>1.5</p>',
      width: 612,
      height: 792,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  });

  it('returns a URI that ends with fileName', async () => {
    expect(await pdfRenderer.renderPdf('report.pdf', '<p>1.5</p>')).toBe(
      'file:///app%20data/cache/temporary-files/report.pdf',
    );
  });

  it.each([
    ['PdfTimeoutError', 'PDF_CONVERSION_TIMEOUT'],
    ['Error', 'EUNSPECIFIED'],
  ])('rejects with %s for the code %s', async (name, code) => {
    generatePDF.mockRejectedValue(Object.assign(new Error('failed'), {code}));

    await expect(pdfRenderer.renderPdf('report.pdf', '')).rejects.toMatchObject(
      {name},
    );
  });

  it('replaces an earlier export with the same fileName', async () => {
    await pdfRenderer.renderPdf('report.pdf', 'first');
    await pdfRenderer.renderPdf('report.pdf', 'second');

    expect([...files.values()].map(String)).toEqual(['second']);
  });
});
