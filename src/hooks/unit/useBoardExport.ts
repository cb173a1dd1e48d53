import {useDocumentExport} from '@hooks/useDocumentExport';
import {t} from '@i18n/i18n';
import {formatBoardCsv} from '../../export/board/formatBoardCsv';
import {renderBoardHtml} from '../../export/board/renderBoardHtml';
import type {BoardView} from './useBoardView';

export function useBoardExport(unitName: string, view: BoardView) {
  return useDocumentExport({
    baseName: t('unit.export.fileName', {unitName, date: view.date}),
    renderHtml: () => renderBoardHtml(unitName, view),
    formatCsv: () => formatBoardCsv(unitName, view),
  });
}
