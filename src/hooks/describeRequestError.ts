import {ApiError} from '@api/ApiError';
import {t} from '@i18n/i18n';
import {describeSaveError} from './describeSaveError';

/** Describes the failure of a request, or of storing its response. */
export function describeRequestError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return describeSaveError(error);
  }
  switch (error.code) {
    case 'offline':
    case 'timeout':
    case 'unreachable':
    case 'invalidResponse':
    case 'invalidCredentials':
    case 'wrongPassword':
    case 'emailTaken':
    case 'rateLimited':
    case 'signedOut':
      return t(`account.errors.${error.code}`);
    case 'unauthorized':
      return t('account.errors.signedOut');
    case 'notFound':
      return t('account.errors.invalidResponse');
    default:
      return t('account.errors.server');
  }
}
