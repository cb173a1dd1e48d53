import type {Membership} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import type {FetchedBoard} from '@db/documents/unit';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import type {LoadStatus} from '@hooks/unit/loadStatus';
import {useBoardView} from '@hooks/unit/useBoardView';
import {useShareJoinCode} from '@hooks/unit/useShareJoinCode';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {BoardActions} from './BoardActions';
import {BoardOverview} from './BoardOverview';
import {MemberList} from './MemberList';

/** A longer unit name needs the width of the join code's label. */
const MAX_SHORT_NAME_LENGTH = 14;

interface LoadedBoardProps {
  unit: Membership['unit'];
  board: FetchedBoard;
  loadStatus: LoadStatus;
}

export function LoadedBoard({unit, board, loadStatus}: LoadedBoardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  const controls = useBoardView(board);
  const shareJoinCode = useShareJoinCode(unit);
  const joinCode = unit.joinCode ?? '';

  const emptyState =
    board.snapshots.length === 0 ? (
      <EmptyState
        icon={faUsers}
        title={t('unit.board.emptyTitle')}
        message={t('unit.board.emptyMessage', {joinCode})}
        actions={[
          {
            label: t('unit.code.share'),
            icon: faArrowUpFromBracket,
            onPress: shareJoinCode.run,
          },
        ]}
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
          <Chip
            label={joinCode}
            accessibilityLabel={t('unit.code.shareLabel', {joinCode})}
            icon={faArrowUpFromBracket}
            isAction
            isLabelHidden={
              isCompact || unit.name.length > MAX_SHORT_NAME_LENGTH
            }
            onPress={shareJoinCode.run}
          />
          <BoardActions unitName={unit.name} view={controls.view} />
        </ScreenHeader>
      }>
      <MemberList
        view={controls.view}
        header={<BoardOverview controls={controls} loadStatus={loadStatus} />}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
