import type {ApiErrorCode} from '@bladetime/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError} from '../ApiError';

/** A validation message has one clause for each invalid value of the body. */
const MAX_MESSAGE_LENGTH = 500;

const CLIENT_ERROR_CODES: Record<number, ApiErrorCode> = {
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500, message} = error;
  return statusCode < 500
    ? new ApiError(
        CLIENT_ERROR_CODES[statusCode] ?? 'invalidRequest',
        message.slice(0, MAX_MESSAGE_LENGTH),
      )
    : new ApiError('internalError', 'Internal server error', {cause: error});
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message, cause} = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({err: cause}, message);
  }
  reply.code(statusCode).send({code, message});
}
