import {formatDate} from '@bladetime/core';
import type {BoardView} from '@hooks/unit/useBoardView';
import {t} from '@i18n/i18n';
import {
  formatSelection,
  formatStatus,
  STATUSES_BY_URGENCY,
} from '@screens/shared/unit/unitMappers';
import {format} from 'date-fns/format';
import type {LabeledValue} from '../table';

/** Returns what an exported board covers, so that a filter or forecast is never mistaken for the whole. */
export function listBoardFields(
  unitName: string,
  {board, date, today, selection}: BoardView,
): LabeledValue[] {
  const dateText = formatDate(date);
  return [
    {label: t('unit.title'), value: unitName},
    {
      label: t('unit.board.date'),
      value:
        date === today
          ? dateText
          : t('unit.export.forecastDate', {date: dateText}),
    },
    {label: t('unit.export.scope'), value: formatSelection(selection)},
    {
      label: t('unit.export.loaded'),
      value: format(board.fetchedAt, 'd MMM yyyy HH:mm'),
    },
  ];
}

export function listBoardFigures({board, counts}: BoardView): LabeledValue[] {
  return [
    ...[...STATUSES_BY_URGENCY, null].map(status => ({
      label: formatStatus(status),
      value: String(counts[status ?? 'none']),
    })),
    {
      label: t('unit.manage.sharing'),
      value: t('unit.export.sharingFigure', {
        sharingCount: board.snapshots.length,
        memberCount: board.memberCount,
      }),
    },
  ];
}
