import {t} from '@i18n/i18n';
import escapeHtml from 'escape-html';
import type {Table, TableColumn, TableRow} from '../table';
import {
  joinHorizontally,
  joinVertically,
  layOutText,
  type Block,
} from './blocks';
import {
  CONTENT_WIDTH_PX,
  LINE_HEIGHT_PX,
  ROW_SPACING_PX,
  TABLE_TITLE_HEIGHT_PX,
} from './pageStyle';
import type {Section} from './paginate';

const COLUMN_GAP_PX = 4;

type SizedColumn = TableColumn & {widthPx: number};

function resolveWidths(columns: readonly TableColumn[]): SizedColumn[] {
  const fixedWidthPx = columns.reduce((sum, {widthPx = 0}) => sum + widthPx, 0);
  const flexibleCount = columns.filter(column => !column.widthPx).length;
  return columns.map(column => ({
    ...column,
    widthPx:
      column.widthPx ?? (CONTENT_WIDTH_PX - fixedWidthPx) / flexibleCount,
  }));
}

function layOutCell(
  text: string,
  column: SizedColumn,
  tag: 'th' | 'td',
): Block {
  if (column.isNumeric) {
    const html = `<${tag} class="numeric">${escapeHtml(text)}</${tag}>`;
    return {html, heightPx: LINE_HEIGHT_PX};
  }
  const {html, heightPx} = layOutText(text, column.widthPx - COLUMN_GAP_PX);
  return {html: `<${tag}>${html}</${tag}>`, heightPx};
}

function layOutCells(
  cells: readonly string[],
  columns: readonly SizedColumn[],
  className: string,
  tag: 'th' | 'td' = 'td',
): Block {
  const {html, heightPx} = joinHorizontally(
    columns.map((column, index) => layOutCell(cells[index] ?? '', column, tag)),
  );
  return {
    html: `<tr class="${className}">${html}</tr>`,
    heightPx: heightPx + ROW_SPACING_PX,
  };
}

function layOutParagraph(text: string, widthPx: number): Block {
  const {html, heightPx} = layOutText(text, widthPx);
  return {html: `<p class="note">${html}</p>`, heightPx};
}

function layOutRow(
  {cells, details = []}: TableRow,
  columns: readonly SizedColumn[],
  className: string,
): Block {
  if (details.length === 0) {
    return layOutCells(cells, columns, className);
  }
  const widthPx = CONTENT_WIDTH_PX - (columns[0]?.widthPx ?? 0);
  const {html, heightPx} = joinVertically(
    details.map(detail => layOutParagraph(detail, widthPx)),
  );
  return joinVertically([
    layOutCells(cells, columns, 'has-detail'),
    {
      html: `<tr class="detail ${className}"><td></td><td colspan="${columns.length - 1}">${html}</td></tr>`,
      heightPx,
    },
  ]);
}

function layOutHeader(
  {title, note = ''}: Pick<Table, 'title' | 'note'>,
  columns: readonly SizedColumn[],
): Block {
  const columnsHtml = columns
    .map(({widthPx}) => `<col style="width: ${widthPx}px">`)
    .join('');
  const labels = columns.map(column => column.label);
  return joinVertically([
    {html: `<h2>${escapeHtml(title)}</h2>`, heightPx: TABLE_TITLE_HEIGHT_PX},
    layOutParagraph(note, CONTENT_WIDTH_PX),
    {html: `<table>${columnsHtml}`, heightPx: 0},
    layOutCells(labels, columns, '', 'th'),
  ]);
}

export function layOutTable(table: Table): Section {
  const {title, totalCells} = table;
  const columns = resolveWidths(table.columns);
  const rowBeforeTotal = totalCells && table.rows.at(-1);
  const rows = table.rows.map(row =>
    layOutRow(row, columns, row === rowBeforeTotal ? 'before-total' : ''),
  );
  if (totalCells) {
    // One block with the last row, so that the total is never alone on a page.
    const totalRow = layOutCells(totalCells, columns, 'total');
    rows.push(joinVertically([...rows.splice(-1), totalRow]));
  }
  return {
    header: layOutHeader(table, columns),
    continuedHeader: layOutHeader(
      {title: t('reports.pdf.continued', {title})},
      columns,
    ),
    rows,
    closingHtml: '</table>',
  };
}
