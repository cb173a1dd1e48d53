import {
  getAirframeName,
  getShortfall,
  type MinimumRule,
  type NextStep,
} from '@bladetime/core';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {t} from '@i18n/i18n';
import {formatAmount} from '@screens/shared/ruleMappers';
import {formatCompactDate} from '@screens/shared/statusMappers';

function joinAlternatives(names: readonly string[]): string {
  return names.join(t('currency.rule.alternativeSeparator'));
}

/** Returns `subject` followed by the rule's duration, tag and duty filters. */
function appendFilters(subject: string, rule: MinimumRule): string {
  const {measurementUnit, minEventTenths, tag, dutyPositions} = rule;
  return [
    subject,
    measurementUnit === 'events' &&
      minEventTenths > 1 &&
      t('currency.rule.minDuration', {
        amount: formatAmount(minEventTenths, 'hours'),
      }),
    tag !== null && t('currency.rule.tag', {tag}),
    dutyPositions.length > 0 &&
      t('currency.rule.duty', {duties: joinAlternatives(dutyPositions)}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns "1.0 h NVG", "1 flight" or "2 NVG flights tagged Hoist". */
function formatTask(rule: MinimumRule, amount: number): string {
  const amountText = formatAmount(amount, rule.measurementUnit);
  if (rule.category === 'total') {
    return appendFilters(amountText, rule);
  }
  const category = t(`currency.category.${rule.category}`);
  return appendFilters(
    rule.measurementUnit === 'hours'
      ? t('currency.task.hours', {amount: amountText, category})
      : t('currency.task.events', {count: amount, category}),
    rule,
  );
}

function listRollingSteps(
  {rule, item, today}: CurrencyDetail,
  {amount, nextDueDate}: NextStep,
): (string | null)[] {
  const task = formatTask(rule, amount);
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
    task: formatTask(rule, shortfall),
    date: formatCompactDate(item.dueDate, today),
  };
  return item.status === 'red'
    ? t('currency.step.missed', values)
    : t('currency.step.periodShort', values);
}

/** Says what to fly by when. Returns null for a period that is met. */
export function formatNextStep(detail: CurrencyDetail): string | null {
  return detail.nextStep
    ? listRollingSteps(detail, detail.nextStep).filter(Boolean).join(' ')
    : formatPeriodStep(detail);
}

/** Says which flights and how much simulator time the rule counts. */
export function formatRuleScope({rule, airframeNames}: CurrencyDetail): string {
  const category = t(`currency.category.${rule.category}`);
  const eventSubject =
    rule.category === 'total'
      ? t('currency.rule.allFlights')
      : t('currency.rule.flights', {category});
  const subject =
    rule.measurementUnit === 'hours'
      ? t('currency.rule.time', {category})
      : eventSubject;
  const scope = t('currency.rule.scope', {
    subject: appendFilters(subject, rule),
    airframes: joinAlternatives(
      [rule.airframeId, ...rule.similarAirframeIds].map(id =>
        getAirframeName(airframeNames, id),
      ),
    ),
  });
  if (rule.category === 'simulator') {
    return scope;
  }
  const simulatorText =
    rule.simulatorCreditTenths === 0
      ? t('currency.rule.noSimulatorCredit')
      : t(`currency.rule.simulatorCredit.${rule.measurementUnit}`, {
          amount: formatAmount(rule.simulatorCreditTenths, 'hours'),
        });
  return `${scope} ${simulatorText}`;
}
