import {
  recoveryCodeResponseSchema,
  sessionSchema,
  sessionWithRecoveryCodeSchema,
  type ChangePasswordRequest,
  type PasswordConfirmation,
  type LoginRequest,
  type RecoverRequest,
  type RegisterRequest,
  type Session,
} from '@bladetime/core';
import {noContentSchema, type ApiRequest} from './apiClient';

/** A request that returns a token for the account of `body.email`. */
export interface SignInRequest extends ApiRequest<
  Session & {recoveryCode?: string}
> {
  body: {email: string};
}

export function buildLoginRequest(body: LoginRequest): SignInRequest {
  return {
    method: 'POST',
    path: '/auth/login',
    body,
    responseSchema: sessionSchema,
  };
}

export function buildRegisterRequest(body: RegisterRequest): SignInRequest {
  return {
    method: 'POST',
    path: '/auth/register',
    body,
    responseSchema: sessionWithRecoveryCodeSchema,
  };
}

export function buildRecoverRequest(body: RecoverRequest): SignInRequest {
  return {
    method: 'POST',
    path: '/auth/recover',
    body,
    responseSchema: sessionWithRecoveryCodeSchema,
  };
}

export function buildLogoutRequest(): ApiRequest<unknown> {
  return {
    method: 'POST',
    path: '/auth/logout',
    responseSchema: noContentSchema,
  };
}

export function buildChangePasswordRequest(
  body: ChangePasswordRequest,
): ApiRequest<unknown> {
  return {
    method: 'PUT',
    path: '/account/password',
    body,
    responseSchema: noContentSchema,
  };
}

export function buildRecoveryCodeRequest(
  body: PasswordConfirmation,
): ApiRequest<{recoveryCode: string}> {
  return {
    method: 'POST',
    path: '/account/recovery-code',
    body,
    responseSchema: recoveryCodeResponseSchema,
  };
}

export function buildDeleteAccountRequest(
  body: PasswordConfirmation,
): ApiRequest<unknown> {
  return {
    method: 'DELETE',
    path: '/account',
    body,
    responseSchema: noContentSchema,
  };
}
