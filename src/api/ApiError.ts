import type {ApiErrorCode} from '@bladetime/core';

/** A code that the server returned, or the reason that there is no usable response. */
type RequestErrorCode =
  | ApiErrorCode
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'invalidResponse'
  | 'signedOut';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
