import {
  formatHours,
  MAX_OPENING_TOTAL_TENTHS,
  type TimeCategory,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import type {FieldError} from 'react-hook-form';

/** A DA Form 759 calls actual instrument time "weather". */
export function formatCategoryLabel(category: TimeCategory): string {
  return category === 'actualInstrument'
    ? t('planning.totalEditor.weather')
    : t(`common.category.${category}`);
}

export function formatDurationError(
  category: TimeCategory,
  error: FieldError,
): string {
  if (error.type !== 'custom') {
    return t('planning.totalEditor.errors.outOfRange', {
      max: formatHours(MAX_OPENING_TOTAL_TENTHS),
    });
  }
  switch (category) {
    case 'hood':
    case 'actualInstrument':
      return t('planning.totalEditor.errors.instrumentExceedsTotal');
    case 'combat':
      return t('planning.totalEditor.errors.combatExceedsTotal');
    default:
      return t('planning.totalEditor.errors.durationMissing');
  }
}
