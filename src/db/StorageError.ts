type StorageErrorCode =
  'unreadable' | 'newerFormat' | 'writeFailed' | 'valueTooLarge';

export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
