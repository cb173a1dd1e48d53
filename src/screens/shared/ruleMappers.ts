import {
  formatHours,
  getAirframeName,
  getShortfall,
  type AirframeNames,
  type Draft,
  type MeasurementUnit,
  type MinimumRule,
  type StatusAmounts,
} from '@bladetime/core';
import {t} from '@i18n/i18n';

/** Satisfied by a rule, an unsaved rule, and a snapshot item that is not a deadline. */
type Requirement = Pick<
  MinimumRule,
  'kind' | 'measurementUnit' | 'requiredAmount'
> & {windowDays?: number | null};

/** Returns "1.5" or "2". */
export function formatAmountValue(
  amount: number,
  measurementUnit: MeasurementUnit,
): string {
  return measurementUnit === 'hours' ? formatHours(amount) : String(amount);
}

/** Returns "1.5 h" or "2 flights". */
export function formatAmount(
  amount: number,
  measurementUnit: MeasurementUnit,
): string {
  return measurementUnit === 'hours'
    ? t('currency.amount.hours', {hours: formatHours(amount)})
    : t('currency.amount.events', {count: amount});
}

/** Returns "39.6 of 48.0 h" or "1 of 2 flights". */
export function formatProgress(
  {completedAmount, requiredAmount}: StatusAmounts,
  measurementUnit: MeasurementUnit,
): string {
  return t('currency.amount.progress', {
    completed: formatAmountValue(completedAmount, measurementUnit),
    required: formatAmount(requiredAmount, measurementUnit),
  });
}

/** Returns "2.0 h short" or "1 flight short". */
export function formatShortfall(
  amounts: StatusAmounts,
  measurementUnit: MeasurementUnit,
): string {
  return t('currency.amount.short', {
    amount: formatAmount(getShortfall(amounts), measurementUnit),
  });
}

/** Returns "1.0 h in 60 days", "1 flight in 60 days" or "48.0 h each period". */
export function formatRequirement({
  kind,
  measurementUnit,
  requiredAmount,
  windowDays,
}: Requirement): string {
  const amount = formatAmount(requiredAmount, measurementUnit);
  return kind === 'currency'
    ? t('currency.requirement.currency', {amount, count: windowDays ?? 0})
    : t(`currency.requirement.${kind}`, {amount});
}

/** Returns `amount` with the rule's filters: "1.0 h NVG", "1 flight", "2 NVG flights tagged Hoist". */
export function formatQualifyingAmount(
  rule: Draft<MinimumRule>,
  amount: number,
): string {
  const {category, measurementUnit, minEventTenths, tag, dutyPositions} = rule;
  const amountText = formatAmount(amount, measurementUnit);
  return [
    category === 'total'
      ? amountText
      : t(`currency.qualifying.${measurementUnit}`, {
          amount: amountText,
          count: amount,
          category: t(`currency.category.${category}`),
        }),
    measurementUnit === 'events' &&
      minEventTenths > 1 &&
      t('currency.qualifying.minDuration', {
        amount: formatAmount(minEventTenths, 'hours'),
      }),
    tag !== null && t('currency.qualifying.tag', {tag}),
    dutyPositions.length > 0 &&
      t('currency.qualifying.duty', {
        duties: dutyPositions.join(t('currency.qualifying.or')),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns "2 NVG flights tagged Hoist in 90 days." */
export function describeRule(
  rule: Draft<MinimumRule>,
  airframeNames: AirframeNames,
): string {
  const {simulatorCreditTenths} = rule;
  const names = rule.similarAirframeIds
    .map(id => getAirframeName(airframeNames, id))
    .join(t('currency.qualifying.or'));
  return [
    formatQualifyingAmount(rule, rule.requiredAmount),
    rule.kind === 'currency'
      ? t('minimums.sentence.currency', {count: rule.windowDays})
      : t(`minimums.sentence.${rule.kind}`),
    names && t('minimums.sentence.similar', {names}),
    simulatorCreditTenths > 0 &&
      t('minimums.sentence.simulatorCredit', {
        amount: formatAmount(simulatorCreditTenths, 'hours'),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}
