import {hasErrorCode} from '@api/ApiError';
import {describeRequestError} from '@hooks/describeRequestError';
import {t} from '@i18n/i18n';

const UNIT_ERROR_CODES = [
  'codeNotFound',
  'alreadyInUnit',
  'notInUnit',
  'ownerCannotLeave',
  'forbidden',
  'notFound',
] as const;

export function describeUnitError(error: unknown): string {
  const errorCode = UNIT_ERROR_CODES.find(code => hasErrorCode(error, code));
  return errorCode
    ? t(`unit.errors.${errorCode}`)
    : describeRequestError(error);
}
