import {
  buildFlightCsvRows,
  formatCsv,
  formatDate,
  formatDecimalHours,
  formatDisplayName,
  formatHours,
  getAirframeName,
  getTotalTenths,
  CONDITIONS,
  type DurationTenths,
  type Report,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {renderPdfHtml} from '../pdf/renderPdfHtml';
import type {LabeledValue, Table} from '../table';
import {buildFlightLogTable} from './flightLogTable';
import {listHourFigures} from './hourColumns';
import type {ReportFileOptions, TableContext} from './reportContext';
import {formatReportScope} from './reportText';
import {buildSemiannualTables} from './semiannualTables';
import {buildSummaryTables} from './summaryTables';

function buildTitleFields(
  {filter: {dateRange, airframeId}}: Report,
  {profile, airframeNames, today}: ReportFileOptions,
): LabeledValue[] {
  return [
    {label: t('reports.columns.aviator'), value: formatDisplayName(profile)},
    {
      label: t('common.dateRange.title'),
      value: formatDateRange(dateRange ?? null),
    },
    {
      label: t('common.airframe'),
      value: airframeId
        ? getAirframeName(airframeNames, airframeId)
        : t('common.allAirframes'),
    },
    {label: t('reports.columns.prepared'), value: formatDate(today)},
  ];
}

function buildTables(report: Report, context: TableContext): Table[] {
  const tables =
    report.kind === 'summary'
      ? buildSummaryTables(report, context)
      : buildSemiannualTables(report, context);
  return tables.filter(table => table.rows.length > 0);
}

export function renderReportHtml(
  report: Report,
  options: ReportFileOptions,
): string {
  const title = t(`reports.titles.${report.kind}`);
  return renderPdfHtml({
    title,
    fields: buildTitleFields(report, options),
    figures: listHourFigures(report.totals.durationTenths),
    tables: [
      ...buildTables(report, {...options, formatTenths: formatHours}),
      buildFlightLogTable(report, options),
    ],
    signerLabels: [
      t('reports.pdf.aviatorSignature'),
      t('reports.pdf.reviewerSignature'),
    ],
    footerLines: [
      joinTextParts([
        formatDisplayName(options.profile),
        title,
        formatReportScope(report, options.airframeNames),
      ]),
      t('reports.disclaimer'),
    ],
  });
}

function listCsvRows({
  title,
  note,
  columns,
  rows,
  totalCells,
}: Table): string[][] {
  return [
    note ? [title, note] : [title],
    columns.map(column => column.label),
    ...rows.map(row => row.cells),
    ...(totalCells ? [totalCells] : []),
    [],
  ];
}

/** Follows the columns of `buildFlightCsvRows`. With no date, the importer skips it as a subtotal. */
function buildCsvTotalRow(duration: DurationTenths): string[] {
  const columnTenths = [
    ...CONDITIONS.map(condition => duration[condition]),
    duration.combat,
    getTotalTenths(duration),
    duration.simulator,
  ];
  const textCells = ['', t('common.category.total'), '', '', ''];
  return [...textCells, ...columnTenths.map(formatDecimalHours)];
}

export function formatReportCsv(
  report: Report,
  options: ReportFileOptions,
): string {
  const tables = buildTables(report, {
    ...options,
    formatTenths: formatDecimalHours,
  });
  return formatCsv([
    [t(`reports.titles.${report.kind}`)],
    ...buildTitleFields(report, options).map(({label, value}) => [
      label,
      value,
    ]),
    [t('reports.disclaimer')],
    [],
    ...tables.flatMap(listCsvRows),
    [t('reports.sections.flightLog')],
    ...buildFlightCsvRows(report.flights, options.airframeNames, options),
    buildCsvTotalRow(report.totals.durationTenths),
  ]);
}
