export type ImportFileErrorCode =
  'tooLarge' | 'tooManyRows' | 'notText' | 'noRows';

/** The whole file is refused. Screens translate `code`. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly code: ImportFileErrorCode;

  constructor(code: ImportFileErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
