import {
  formatCsv,
  getLastCurrentDate,
  getTimestampDate,
  type BoardMember,
  type CalendarDate,
  type SnapshotItem,
} from '@bladetime/core';
import type {BoardView} from '@hooks/unit/useBoardView';
import {t} from '@i18n/i18n';
import {formatAmount} from '@screens/shared/ruleMappers';
import {mapItemStatus} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {
  formatHiddenLapses,
  formatItemRequirement,
  formatMemberName,
  formatStaleWarning,
  formatStatus,
  listOmissions,
} from '@screens/shared/unit/unitMappers';
import {listBoardFields, listBoardFigures} from './boardFields';

const COLUMN_KEYS = [
  'unit.export.member',
  'unit.export.memberStatus',
  'unit.export.lastUpdate',
  'unit.export.note',
  'common.airframe',
  'unit.board.item',
  'unit.export.status',
  'unit.export.currentThrough',
  'unit.export.requirement',
  'unit.export.completed',
  'unit.export.detail',
] as const;

function listItemCells(item: SnapshotItem, date: CalendarDate): string[] {
  return [
    item.airframeName ?? '',
    item.name,
    formatStatus(item.status),
    getLastCurrentDate(item) ?? '',
    formatItemRequirement(item),
    item.kind === 'deadline'
      ? ''
      : formatAmount(item.completedAmount, item.measurementUnit),
    mapItemStatus(item, date).description,
  ];
}

function listMemberRows(
  member: BoardMember,
  {date, today}: BoardView,
): string[][] {
  const memberCells = [
    formatMemberName(member),
    formatStatus(member.worst),
    getTimestampDate(member.receivedAt),
    joinTextParts([
      formatHiddenLapses(member),
      formatStaleWarning(member, today),
    ]),
  ];
  return member.items.length === 0
    ? [memberCells]
    : member.items.map(item => [...memberCells, ...listItemCells(item, date)]);
}

export function formatBoardCsv(unitName: string, view: BoardView): string {
  const summary = [
    ...listBoardFields(unitName, view),
    ...listBoardFigures(view),
  ];
  return formatCsv([
    [t('unit.export.title')],
    ...summary.map(({label, value}) => [label, value]),
    ...listOmissions(view).map(omission => [omission]),
    [t('unit.export.disclaimer')],
    [],
    COLUMN_KEYS.map(key => t(key)),
    ...view.members.flatMap(member => listMemberRows(member, view)),
  ]);
}
