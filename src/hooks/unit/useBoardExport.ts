import {useFileExport} from '@hooks/useFileExport';
import {useUnlockGate} from '@hooks/useUnlockGate';
import {t} from '@i18n/i18n';
import {formatBoardCsv} from '../../export/board/formatBoardCsv';
import {renderBoardHtml} from '../../export/board/renderBoardHtml';
import type {BoardView} from './useBoardView';

export function useBoardExport(unitName: string, view: BoardView) {
  const runWhenUnlocked = useUnlockGate();
  const baseName = t('unit.export.fileName', {unitName, date: view.date});
  const pdfExport = useFileExport(() => ({
    baseName,
    format: 'pdf',
    content: renderBoardHtml(unitName, view),
  }));
  const csvExport = useFileExport(() => ({
    baseName,
    format: 'csv',
    content: formatBoardCsv(unitName, view),
  }));

  return {
    exportPdf: () => runWhenUnlocked(pdfExport.run),
    isExportingPdf: pdfExport.isBusy,
    exportCsv: csvExport.run,
    isExportingCsv: csvExport.isBusy,
  };
}
