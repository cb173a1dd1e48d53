/** The platform stopped rendering a PDF because it took too long. */
export class PdfTimeoutError extends Error {
  override readonly name = 'PdfTimeoutError';
}
