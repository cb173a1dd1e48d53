import {z} from 'zod';

/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  forbidden: 403,
  wrongPassword: 403,
  notFound: 404,
  codeNotFound: 404,
  notInUnit: 404,
  emailTaken: 409,
  alreadyInUnit: 409,
  ownerCannotLeave: 409,
  sharingDisabled: 409,
  staleCursor: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** `code` is any string, so that a client can read the errors of a newer server. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
});
