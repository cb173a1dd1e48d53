import {
  getAirframeName,
  type CareerReport,
  type Interval,
  type Report,
  type ReportTotals,
  type SummaryReport,
  type Timeline,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import type {Table} from '../table';
import {
  buildHourColumns,
  buildNumericColumn,
  listColumnTenths,
} from './hourColumns';
import type {TableContext} from './reportContext';
import {
  formatCareerNote,
  formatDutyPosition,
  formatInterval,
  listCareerParts,
} from './reportText';

interface Breakdown<Group> extends Pick<Table, 'title' | 'note'> {
  columnLabel: string;
  groups: readonly Group[];
  getLabel(group: Group): string;
  totals?: ReportTotals;
}

function buildBreakdownTable<Group extends ReportTotals>(
  {columnLabel, groups, getLabel, totals, ...heading}: Breakdown<Group>,
  {formatTenths}: TableContext,
): Table {
  const buildCells = (label: string, group: ReportTotals) => [
    label,
    String(group.flightCount),
    ...listColumnTenths(group.durationTenths).map(formatTenths),
  ];
  return {
    ...heading,
    columns: [
      {label: columnLabel},
      buildNumericColumn(t('reports.columns.flights')),
      ...buildHourColumns(),
    ],
    rows: groups.map(group => ({cells: buildCells(getLabel(group), group)})),
    totalCells: totals && buildCells(t('common.category.total'), totals),
  };
}

export function buildAirframeTable(
  {byAirframe, totals}: Report,
  context: TableContext,
): Table {
  return buildBreakdownTable(
    {
      title: t('reports.sections.airframeId'),
      note: t('reports.notes.total'),
      columnLabel: t('common.airframe'),
      groups: byAirframe,
      getLabel: ({key}) => getAirframeName(context.airframeNames, key),
      totals,
    },
    context,
  );
}

function buildIntervalTable(
  {unit, intervals}: Timeline,
  totals: ReportTotals,
  context: TableContext,
): Table {
  return buildBreakdownTable<Interval>(
    {
      title: t(`reports.sections.${unit}`),
      columnLabel: t(`reports.columns.${unit}`),
      groups: intervals,
      getLabel: interval => formatInterval(interval, unit),
      totals,
    },
    context,
  );
}

function buildCareerTable(
  career: CareerReport,
  {airframeNames, formatTenths}: TableContext,
): Table {
  const title = t('reports.sections.career');
  return {
    title,
    note: formatCareerNote(career),
    columns: [{label: t('reports.columns.source')}, ...buildHourColumns()],
    rows: listCareerParts(career, airframeNames).map(
      ({label, durationTenths}) => ({
        cells: [label, ...listColumnTenths(durationTenths).map(formatTenths)],
      }),
    ),
    totalCells: [
      title,
      ...listColumnTenths(career.careerDuration).map(formatTenths),
    ],
  };
}

export function buildSummaryTables(
  report: SummaryReport,
  context: TableContext,
): Table[] {
  const {career, timeline, totals} = report;
  return [
    career?.openingTotals.length ? buildCareerTable(career, context) : null,
    buildAirframeTable(report, context),
    buildBreakdownTable(
      {
        title: t('reports.sections.dutyPosition'),
        columnLabel: t('reports.columns.dutyPosition'),
        groups: report.byDutyPosition,
        getLabel: ({key}) => formatDutyPosition(key),
        totals,
      },
      context,
    ),
    buildBreakdownTable(
      {
        title: t('reports.sections.tag'),
        note: t('reports.notes.tag'),
        columnLabel: t('reports.columns.tag'),
        groups: report.byTag,
        getLabel: ({key}) => key,
      },
      context,
    ),
    timeline.unit === 'year'
      ? buildIntervalTable(timeline, totals, context)
      : null,
    buildIntervalTable(
      {unit: 'month', intervals: report.byMonth},
      totals,
      context,
    ),
  ].filter(table => table !== null);
}
