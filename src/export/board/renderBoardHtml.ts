import {formatDate} from '@bladetime/core';
import type {BoardView} from '@hooks/unit/useBoardView';
import {t} from '@i18n/i18n';
import {formatTimestampDate} from '@screens/shared/dateMappers';
import {formatItemName, mapItemStatus} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {
  formatHiddenLapses,
  formatItemRequirement,
  formatMemberName,
  formatStaleWarning,
  formatStatus,
  listOmissions,
} from '@screens/shared/unit/unitMappers';
import {renderPdfHtml} from '../pdf/renderPdfHtml';
import type {Table} from '../table';
import {listBoardFields, listBoardFigures} from './boardFields';

function buildMemberTable(view: BoardView): Table {
  return {
    title: t('unit.export.members'),
    note: listOmissions(view).join(' '),
    columns: [
      {label: t('unit.export.member'), widthPx: 90},
      {label: t('unit.export.status'), widthPx: 85},
      {label: t('unit.export.mostUrgent')},
      {label: t('unit.export.lastUpdate'), widthPx: 225},
    ],
    rows: view.members.map(member => {
      const [item] = member.items;
      return {
        cells: [
          formatMemberName(member),
          formatStatus(member.worst),
          item
            ? joinTextParts([
                formatItemName(item),
                mapItemStatus(item, view.date).description,
                formatHiddenLapses(member),
              ])
            : '',
          joinTextParts([
            formatTimestampDate(member.receivedAt),
            formatStaleWarning(member, view.today),
          ]),
        ],
      };
    }),
  };
}

function buildItemTable({members, date}: BoardView): Table {
  return {
    title: t('unit.export.items'),
    columns: [
      {label: t('unit.export.member'), widthPx: 90},
      {label: t('unit.export.status'), widthPx: 85},
      {label: t('unit.board.item')},
      {label: t('unit.export.requirement'), widthPx: 135},
      {label: t('unit.export.detail'), widthPx: 205},
    ],
    rows: members.flatMap(member =>
      member.items.map(item => ({
        cells: [
          formatMemberName(member),
          formatStatus(item.status),
          formatItemName(item),
          formatItemRequirement(item),
          mapItemStatus(item, date).description,
        ],
      })),
    ),
  };
}

export function renderBoardHtml(unitName: string, view: BoardView): string {
  const title = t('unit.export.title');
  return renderPdfHtml({
    title,
    fields: listBoardFields(unitName, view),
    figures: listBoardFigures(view),
    tables: [buildMemberTable(view), buildItemTable(view)].filter(
      table => table.rows.length > 0,
    ),
    signerLabels: [],
    footerLines: [
      joinTextParts([unitName, title, formatDate(view.date)]),
      t('unit.export.disclaimer'),
    ],
  });
}
