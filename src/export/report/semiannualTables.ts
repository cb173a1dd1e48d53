import {
  CONDITIONS,
  formatDate,
  getAirframeName,
  type DutyConditionRow,
  type SemiannualReport,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatAmount, formatRequirement} from '@screens/shared/ruleMappers';
import {mapItemStatus} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import type {Table, TableColumn} from '../table';
import type {TableContext} from './reportContext';
import {
  CONDITION_SYMBOLS,
  formatDutyPosition,
  listMinimumNotes,
} from './reportText';
import {buildAirframeTable} from './summaryTables';

function buildRuleColumns(): TableColumn[] {
  return [
    {label: t('common.airframe'), widthPx: 80},
    {label: t('reports.columns.minimum'), widthPx: 140},
    {label: t('reports.columns.required'), widthPx: 120},
    {label: t('reports.columns.flown'), widthPx: 70},
    {label: t('reports.columns.status'), widthPx: 80},
    {label: t('reports.columns.notes')},
  ];
}

function buildMinimumTable(
  {minimums}: SemiannualReport,
  {airframeNames}: TableContext,
): Table {
  return {
    title: t('reports.sections.minimums'),
    columns: buildRuleColumns(),
    rows: minimums.map(minimum => ({
      cells: [
        getAirframeName(airframeNames, minimum.rule.airframeId),
        minimum.rule.name,
        formatAmount(minimum.requiredAmount, minimum.rule.measurementUnit),
        formatAmount(minimum.completedAmount, minimum.rule.measurementUnit),
        t(`reports.minimums.outcomes.${minimum.outcome}`),
        joinTextParts(listMinimumNotes(minimum)),
      ],
    })),
  };
}

function buildCurrencyTable(
  {currencyItems}: SemiannualReport,
  {today}: TableContext,
): Table {
  return {
    title: t('reports.sections.currency', {date: formatDate(today)}),
    columns: buildRuleColumns(),
    rows: currencyItems.map(item => {
      const {status, badgeLabel, description} = mapItemStatus(item, today);
      return {
        cells: [
          item.airframeName ?? '',
          item.name,
          formatRequirement({...item, kind: 'currency'}),
          formatAmount(item.completedAmount, item.measurementUnit),
          status === 'red' ? badgeLabel : t(`common.status.${status}`),
          description,
        ],
      };
    }),
  };
}

function buildDutyConditionTable(
  {dutyConditions}: SemiannualReport,
  {formatTenths}: TableContext,
): Table {
  const totalLabel = t('common.category.total');
  const buildCells = (label: string, row: DutyConditionRow) => [
    label,
    ...CONDITIONS.map(condition =>
      formatTenths(row.conditionTenths[condition]),
    ),
    formatTenths(row.totalTenths),
  ];
  return {
    title: t('reports.sections.dutyConditions'),
    note: t('reports.notes.dutyConditions'),
    columns: [
      {label: t('reports.columns.dutyPosition'), widthPx: 160},
      ...CONDITIONS.map(condition => ({
        label: CONDITION_SYMBOLS[condition],
        isNumeric: true,
      })),
      {label: totalLabel, isNumeric: true},
    ],
    rows: dutyConditions.rows.map(row => ({
      cells: buildCells(formatDutyPosition(row.dutyPosition), row),
    })),
    totalCells: buildCells(totalLabel, dutyConditions.totals),
  };
}

export function buildSemiannualTables(
  report: SemiannualReport,
  context: TableContext,
): Table[] {
  return [
    buildMinimumTable(report, context),
    buildCurrencyTable(report, context),
    buildAirframeTable(report, context),
    buildDutyConditionTable(report, context),
  ];
}
