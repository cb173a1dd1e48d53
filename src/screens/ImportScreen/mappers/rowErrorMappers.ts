import {
  formatDate,
  formatHours,
  MAX_FLIGHT_AGE_YEARS,
  MAX_FLIGHT_TENTHS,
  MAX_TAG_COUNT,
  truncateText,
  type RejectedRow,
  type RowErrorReason,
} from '@bladetime/core';
import {t} from '@i18n/i18n';

const MAX_CELL_LENGTH = 40;
const MAX_ROW_TEXT_LENGTH = 160;

/** A cell can be as long as the file. */
export function truncateCell(cell: string): string {
  return truncateText(cell, MAX_CELL_LENGTH);
}

export function formatRowText({cells}: RejectedRow): string {
  const values = cells.map(cell => cell.trim()).filter(Boolean);
  return truncateText(values.join(', '), MAX_ROW_TEXT_LENGTH);
}

export function describeRowError(reason: RowErrorReason): string {
  switch (reason.code) {
    case 'dateInFuture':
    case 'dateTooOld':
      return t(`import.rowError.${reason.code}`, {
        date: formatDate(reason.date),
        years: MAX_FLIGHT_AGE_YEARS,
      });
    case 'hoursInvalid':
      return t(
        reason.header
          ? 'import.rowError.hoursInvalidInColumn'
          : 'import.rowError.hoursInvalid',
        {text: truncateCell(reason.text), header: truncateCell(reason.header)},
      );
    case 'durationOutOfRange':
      return t('import.rowError.durationOutOfRange', {
        category: t(`common.category.${reason.category}`),
        hours: formatHours(reason.tenths),
        max: formatHours(MAX_FLIGHT_TENTHS),
      });
    case 'totalMismatch':
    case 'instrumentExceedsTotal':
    case 'combatExceedsTotal':
      return t(`import.rowError.${reason.code}`, {
        hours: formatHours(reason.tenths),
        total: formatHours(reason.totalTenths),
      });
    case 'textTooLong':
      return t(`import.rowError.textTooLong.${reason.field}`, {
        length: reason.length,
        maxLength: reason.maxLength,
      });
    case 'tooManyTags':
      return t('import.rowError.tooManyTags', {
        tagCount: reason.tagCount,
        max: MAX_TAG_COUNT,
      });
    default:
      return 'text' in reason
        ? t(`import.rowError.${reason.code}`, {text: truncateCell(reason.text)})
        : t(`import.rowError.${reason.code}`);
  }
}
