import {API_ERROR_STATUSES, type ApiErrorCode} from '@bladetime/core';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = API_ERROR_STATUSES[code];
  }
}
