import {getShortfall, type NextStep} from '@bladetime/core';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {t} from '@i18n/i18n';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {
  describeRule,
  formatQualifyingAmount,
} from '@screens/shared/ruleMappers';

function listRollingSteps(
  {rule, item, today}: CurrencyDetail,
  {amount, nextDueDate}: NextStep,
): (string | null)[] {
  const task = formatQualifyingAmount(rule, amount);
  const date = nextDueDate && formatCompactDate(nextDueDate, today);
  if (item.dueDate === null) {
    return [t('currency.step.neverMet', {task})];
  }
  if (item.status === 'red') {
    return [
      t('currency.step.lapsed', {task}),
      date && t('currency.step.countsThrough', {date}),
      t('currency.step.evaluation'),
    ];
  }
  return [
    t('currency.step.flyBy', {
      task,
      date: formatCompactDate(item.dueDate, today),
    }),
    date && t('currency.step.currentThrough', {date}),
  ];
}

function formatPeriodStep({rule, item, today}: CurrencyDetail): string | null {
  const shortfall = getShortfall(item);
  if (shortfall === 0 || item.dueDate === null) {
    return null;
  }
  const values = {
    task: formatQualifyingAmount(rule, shortfall),
    date: formatCompactDate(item.dueDate, today),
  };
  return item.status === 'red'
    ? t('currency.step.missed', values)
    : t('currency.step.periodShort', values);
}

/** Returns the amount to fly and its due date; null for a period that is met. */
export function formatNextStep(detail: CurrencyDetail): string | null {
  return detail.nextStep
    ? listRollingSteps(detail, detail.nextStep).filter(Boolean).join(' ')
    : formatPeriodStep(detail);
}

/** Returns the rule as a sentence, and says so when it excludes simulator time. */
export function formatRuleScope({rule, airframeNames}: CurrencyDetail): string {
  const sentence = describeRule(rule, airframeNames);
  return rule.category === 'simulator' || rule.simulatorCreditTenths > 0
    ? sentence
    : t('currency.flights.withoutSimulator', {sentence});
}
