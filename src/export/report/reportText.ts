import {
  formatDate,
  formatHours,
  getAirframeName,
  getShortfall,
  type AirframeNames,
  type CareerReport,
  type Condition,
  type DurationTenths,
  type Interval,
  type PeriodMinimum,
  type Report,
  type Timeline,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {formatAmount} from '@screens/shared/ruleMappers';
import {joinTextParts} from '@screens/shared/textMappers';

/** The symbols of Army flight records, which are not translated. */
export const CONDITION_SYMBOLS: Record<Condition, string> = {
  day: 'D',
  nightUnaided: 'N',
  nvg: 'NG',
  nvs: 'NS',
  hood: 'H',
  actualInstrument: 'W',
};

/** Returns "Aug 2026 to Jan 2027", followed by the airframe when the report has one. */
export function formatReportScope(
  {filter}: Report,
  airframeNames: AirframeNames,
): string {
  return joinTextParts([
    formatDateRange(filter.dateRange ?? null),
    filter.airframeId && getAirframeName(airframeNames, filter.airframeId),
  ]);
}

export function formatDutyPosition(dutyPosition: string): string {
  return dutyPosition || t('reports.noDutyPosition');
}

/** Returns "Aug 2026" or "2026". */
export function formatInterval(
  {dateRange}: Interval,
  unit: Timeline['unit'],
): string {
  return unit === 'year'
    ? dateRange.start.slice(0, 4)
    : formatDate(dateRange.start, 'shortMonthYear');
}

/** Returns the parts that add up to the career total. */
export function listCareerParts(
  {openingTotals, addedDuration}: CareerReport,
  airframeNames: AirframeNames,
): {label: string; durationTenths: DurationTenths}[] {
  return [
    ...openingTotals.map(({airframeId, asOfDate, durationTenths}) => ({
      label: t('reports.career.openingTotal', {
        airframe: getAirframeName(airframeNames, airframeId),
        date: formatDate(asOfDate),
      }),
      durationTenths,
    })),
    {label: t('reports.career.added'), durationTenths: addedDuration},
  ];
}

/** Explains why the career total adds fewer hours than the logged flights have. */
export function formatCareerNote({
  coveredTenths,
}: CareerReport): string | undefined {
  return coveredTenths > 0
    ? t('reports.career.covered', {hours: formatHours(coveredTenths)})
    : undefined;
}

function describeOutcome(minimum: PeriodMinimum): string | null {
  const {rule, outcome} = minimum;
  const amount = formatAmount(getShortfall(minimum), rule.measurementUnit);
  switch (outcome) {
    case 'inProgress':
      return t('currency.pace.remaining', {amount});
    case 'missed':
      return t('reports.minimums.short', {amount});
    case 'notInEffect':
      return t('reports.minimums.effectiveDate', {
        date: formatDate(rule.effectiveDate),
      });
    default:
      return null;
  }
}

export function listMinimumNotes(minimum: PeriodMinimum): string[] {
  const {rule, period, override, currentItem} = minimum;
  const missedAmount = currentItem?.missedAmount ?? 0;
  return [
    describeOutcome(minimum),
    missedAmount > 0 &&
      t('currency.item.missedBy', {
        amount: formatAmount(missedAmount, rule.measurementUnit),
      }),
    rule.kind === 'annual' &&
      t('reports.minimums.annual', {range: formatDateRange(period)}),
    override &&
      t(`reports.minimums.${override.note ? 'overrideWithNote' : 'override'}`, {
        amount: formatAmount(rule.requiredAmount, rule.measurementUnit),
        note: override.note,
      }),
  ].filter(note => typeof note === 'string');
}
