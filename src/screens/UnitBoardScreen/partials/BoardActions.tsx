import {formatDate} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Sheet} from '@components/organisms/Sheet';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faUsersGear} from '@fortawesome/free-solid-svg-icons/faUsersGear';
import {useBoardExport} from '@hooks/unit/useBoardExport';
import type {BoardView} from '@hooks/unit/useBoardView';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useIsFocused} from '@react-navigation/native';
import {joinTextParts} from '@screens/shared/statusMappers';
import {formatSelection} from '@screens/shared/unit/unitMappers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface BoardActionsProps {
  unitName: string;
  view: BoardView;
}

export function BoardActions({unitName, view}: BoardActionsProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // The sheet would otherwise cover the Unlock screen that a PDF export can open.
  const isFocused = useIsFocused();
  const {exportPdf, exportCsv, isExportingPdf, isExportingCsv} = useBoardExport(
    unitName,
    view,
  );

  function openScreen(name: 'Unit' | 'ManageUnit') {
    setIsOpen(false);
    navigation.navigate(name, undefined, {pop: true});
  }

  return (
    <>
      <IconButton
        icon={faEllipsis}
        label={t('unit.board.actions')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen && isFocused}
        title={t('unit.board.actions')}
        subtitle={joinTextParts([
          formatSelection(view.selection),
          formatDate(view.date),
        ])}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              label={t('reports.export.pdf')}
              icon={faFilePdf}
              isBusy={isExportingPdf}
              isDisabled={isExportingCsv || view.members.length === 0}
              onPress={exportPdf}
            />
            <Button
              variant="secondary"
              label={t('reports.export.csv')}
              icon={faFileCsv}
              isBusy={isExportingCsv}
              isDisabled={isExportingPdf || view.members.length === 0}
              onPress={exportCsv}
            />
          </>
        }>
        <DividedList>
          <ListRow
            icon={faUsersGear}
            title={t('unit.manage.title')}
            onPress={() => openScreen('ManageUnit')}
          />
          <ListRow
            icon={faEye}
            title={t('unit.board.ownMembership')}
            onPress={() => openScreen('Unit')}
          />
        </DividedList>
      </Sheet>
    </>
  );
}
