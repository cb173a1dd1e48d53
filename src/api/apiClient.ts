import {
  API_ERROR_STATUSES,
  errorResponseSchema,
  type ApiErrorCode,
} from '@bladetime/core';
import {createOperationQueue} from '@store/operationQueue';
import axios, {isAxiosError, isCancel, type AxiosResponse} from 'axios';
import {z} from 'zod';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

export const noContentSchema = z.unknown();

export interface ApiRequest<Response> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** A string is JSON that is already serialized. */
  body?: object | string;
  responseSchema: z.ZodType<Response>;
}

interface RequestTarget {
  serverUrl: string;
  token?: string;
  /** Aborted at sign-out: a queued request is then not sent, and one in flight is cancelled. */
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  sendRequest<Response>(
    target: RequestTarget,
    request: ApiRequest<Response>,
  ): Promise<Response>;
}

function isApiErrorCode(code: string): code is ApiErrorCode {
  return Object.keys(API_ERROR_STATUSES).includes(code);
}

/** A proxy can answer in place of the server, so the status decides when the body has no known code. */
function parseErrorResponse({status, data}: AxiosResponse): ApiError {
  const body = errorResponseSchema.safeParse(data).data;
  if (body && isApiErrorCode(body.code)) {
    return new ApiError(body.code, body.message);
  }
  const message = `Request failed with status ${status}`;
  if (status === API_ERROR_STATUSES.unauthorized) {
    return new ApiError('unauthorized', message);
  }
  const isServerError = status >= API_ERROR_STATUSES.internalError;
  return new ApiError(
    isServerError ? 'internalError' : 'invalidResponse',
    message,
  );
}

// The axios error is not kept as `cause`, because it holds the token and the request body.
function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && error.response) {
    return parseErrorResponse(error.response);
  }
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', error.message);
  }
  return new ApiError(
    isCancel(error) ? 'signedOut' : 'unreachable',
    String(error),
  );
}

async function fetchResponseBody(
  {serverUrl, token, signal}: RequestTarget,
  {method, path, body}: ApiRequest<unknown>,
): Promise<unknown> {
  try {
    const response = await axios.request({
      baseURL: serverUrl,
      url: path,
      method,
      data: typeof body === 'object' ? JSON.stringify(body) : body,
      // The default transform would parse `data` again to check it.
      transformRequest: [],
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
      },
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
    });
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}

export function parseResponse<Response>(
  schema: z.ZodType<Response>,
  body: unknown,
): Response {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError('invalidResponse', result.error.message);
  }
  return result.data;
}

/** The client has one request in flight at a time, and sends none while `isOnline` returns false. */
export function createApiClient(isOnline: () => boolean): ApiClient {
  const enqueueOperation = createOperationQueue();
  return {
    sendRequest: (target, request) =>
      enqueueOperation(async () => {
        if (!isOnline()) {
          throw new ApiError('offline', `No connectivity for ${request.path}`);
        }
        const body = await fetchResponseBody(target, request);
        return parseResponse(request.responseSchema, body);
      }),
  };
}
