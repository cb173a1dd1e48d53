import type {Membership} from '@bladetime/core';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import type {FetchedBoard} from '@db/documents/unit';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import type {LoadStatus} from '@hooks/unit/loadStatus';
import {useBoardView} from '@hooks/unit/useBoardView';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';
import {BoardActions} from './BoardActions';
import {BoardOverview} from './BoardOverview';
import {MemberList} from './MemberList';
import {ShareCodeButton} from './ShareCodeButton';

interface LoadedBoardProps {
  unit: Membership['unit'];
  board: FetchedBoard;
  loadStatus: LoadStatus;
}

export function LoadedBoard({unit, board, loadStatus}: LoadedBoardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const controls = useBoardView(board);

  const emptyState =
    board.snapshots.length === 0 ? (
      <EmptyState
        icon={faUsers}
        title={t('unit.board.emptyTitle')}
        message={t('unit.board.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon={faFilter}
        title={t('unit.board.noResultsTitle')}
        message={t('unit.board.noResultsMessage')}
        actions={[
          {
            label: t('unit.board.clearFilters'),
            onPress: controls.clearSelection,
          },
        ]}
      />
    );

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={unit.name} onBack={navigation.goBack}>
          <ShareCodeButton unit={unit} />
          <BoardActions unitName={unit.name} view={controls.view} />
        </ScreenHeader>
      }>
      <MemberList
        view={controls.view}
        header={
          <BoardOverview
            unit={unit}
            controls={controls}
            loadStatus={loadStatus}
          />
        }
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
