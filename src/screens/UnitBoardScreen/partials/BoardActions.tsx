import {formatDate} from '@bladetime/core';
import {IconButton} from '@components/atoms/IconButton';
import {DividedList} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faUsersGear} from '@fortawesome/free-solid-svg-icons/faUsersGear';
import {useBoardExport} from '@hooks/unit/useBoardExport';
import type {BoardView} from '@hooks/unit/useBoardView';
import {useStackNavigation} from '@navigation/navigationHooks';
import {ExportSheet} from '@screens/shared/ExportSheet';
import {joinTextParts} from '@screens/shared/textMappers';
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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const documentExport = useBoardExport(unitName, view);

  function openScreen(name: 'Unit' | 'ManageUnit') {
    setIsSheetVisible(false);
    navigation.navigate(name, undefined, {pop: true});
  }

  return (
    <>
      <IconButton
        icon={faEllipsis}
        label={t('unit.board.actions')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet
        isVisible={isSheetVisible}
        title={t('unit.board.actions')}
        subtitle={joinTextParts([
          formatSelection(view.selection),
          formatDate(view.date),
        ])}
        onClose={() => setIsSheetVisible(false)}
        documentExport={documentExport}
        isExportDisabled={view.members.length === 0}>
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
      </ExportSheet>
    </>
  );
}
