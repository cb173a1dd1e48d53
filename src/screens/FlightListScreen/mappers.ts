import {
  formatDate,
  formatHours,
  getTotalTenths,
  sumDurations,
  type Flight,
  type FlightFilter,
  type FlightMonth,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {
  getHeadlineTenths,
  listDurationLabels,
} from '@screens/shared/durationMappers';
import {joinTextParts} from '@screens/shared/textMappers';

/** A month's header, or one of its flights. */
export type FlightListItem = FlightMonth | Flight;

export function isFlightItem(item: FlightListItem | undefined): item is Flight {
  return item !== undefined && 'id' in item;
}

export function toListItems(months: readonly FlightMonth[]): FlightListItem[] {
  return months.flatMap(month => [month, ...month.flights]);
}

export function formatMonthSubtotal({flights}: FlightMonth): string {
  const duration = sumDurations(flights);
  const totalTenths = getTotalTenths(duration);
  const simulatorTenths = duration.simulator;
  return joinTextParts([
    t('flights.list.entryCount', {count: flights.length}),
    totalTenths > 0
      ? t('flights.list.hours', {hours: formatHours(totalTenths)})
      : null,
    simulatorTenths > 0
      ? t('flights.list.simulatorHours', {hours: formatHours(simulatorTenths)})
      : null,
  ]);
}

export function mapFlightRow(flight: Flight, airframeName: string) {
  const {durationTenths} = flight;
  const totalTenths = getTotalTenths(durationTenths);
  const isSimulatorOnly = totalTenths === 0;
  const titleParts = [airframeName, flight.mission];
  const detailParts = [
    flight.dutyPosition,
    ...listDurationLabels(durationTenths),
  ];
  return {
    title: joinTextParts(titleParts),
    detail: joinTextParts(detailParts),
    tenths: getHeadlineTenths(durationTenths),
    isSimulatorOnly,
    accessibilityLabel: [
      formatDate(flight.date),
      ...titleParts,
      ...detailParts,
      !isSimulatorOnly &&
        t('flights.list.totalHours', {hours: formatHours(totalTenths)}),
      ...flight.tags,
    ]
      .filter(Boolean)
      .join(', '),
  };
}

/** Returns the criteria of `filter` that have no picker in the list. */
export function listRemovableCriteria({
  tag,
  dutyPosition,
  category,
}: FlightFilter) {
  const criteria: {key: keyof FlightFilter; label: string}[] = [];
  if (category !== undefined) {
    criteria.push({key: 'category', label: t(`common.category.${category}`)});
  }
  if (dutyPosition !== undefined) {
    criteria.push({
      key: 'dutyPosition',
      label: dutyPosition || t('flights.list.noDutyPosition'),
    });
  }
  if (tag !== undefined) {
    criteria.push({key: 'tag', label: tag});
  }
  return criteria;
}
