import {
  formatHours,
  getCategoryTenths,
  TIME_CATEGORIES,
  type DurationTenths,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {estimateTextWidthPx} from '../pdf/wrapText';
import type {LabeledValue, TableColumn} from '../table';

const HOUR_CATEGORIES = ['total', ...TIME_CATEGORIES] as const;
const NUMERIC_COLUMN_WIDTH_PX = 52;
/** `maxValue` fits "45,000.0" in bold. */
const FITTED_WIDTH_PX = {padding: 11, min: 36, maxValue: 48};

export function buildNumericColumn(label: string): TableColumn {
  return {label, widthPx: NUMERIC_COLUMN_WIDTH_PX, isNumeric: true};
}

export function buildHourColumns(): TableColumn[] {
  return HOUR_CATEGORIES.map(category =>
    buildNumericColumn(t(`common.categoryShort.${category}`)),
  );
}

/** Returns the tenths of each column of `buildHourColumns`. */
export function listColumnTenths(duration: DurationTenths): number[] {
  return HOUR_CATEGORIES.map(category => getCategoryTenths(duration, category));
}

export function listHourFigures(duration: DurationTenths): LabeledValue[] {
  return HOUR_CATEGORIES.map(category => ({
    label: t(`common.categoryShort.${category}`),
    value: formatHours(getCategoryTenths(duration, category)),
  }));
}

/** Sizes each column for its label and its total, which leaves a text column the most space. */
export function buildFittedHourColumns(totals: DurationTenths): TableColumn[] {
  return listHourFigures(totals).map(({label, value}) => {
    const {padding, min, maxValue} = FITTED_WIDTH_PX;
    const widthPx = Math.max(
      min,
      estimateTextWidthPx(label) + padding,
      Math.min(estimateTextWidthPx(value) + padding, maxValue),
    );
    return {label, widthPx, isNumeric: true};
  });
}
