import {StorageError} from '@db/StorageError';
import {t} from '@i18n/i18n';

export function describeSaveError(error: unknown): string {
  const isTooLarge =
    error instanceof StorageError && error.code === 'valueTooLarge';
  return t(isTooLarge ? 'common.monthTooLarge' : 'common.saveFailed');
}
