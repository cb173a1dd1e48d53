import {useBoard} from '@hooks/unit/useBoard';
import {useMembership} from '@hooks/unit/useMembership';
import {LoadingState} from '@screens/shared/unit/LoadingState';
import {NoAccessScreen} from '@screens/shared/unit/NoAccessScreen';
import {UnitScrollScreen} from '@screens/shared/unit/UnitScrollScreen';
import {useTranslation} from 'react-i18next';
import {LoadedBoard} from './partials/LoadedBoard';

export function UnitBoardScreen() {
  const {t} = useTranslation();
  const membership = useMembership();
  const {board, loadStatus} = useBoard();

  if (membership?.role !== 'commander') {
    return <NoAccessScreen title={t('unit.board.title')} />;
  }
  return board ? (
    <LoadedBoard unit={membership.unit} board={board} loadStatus={loadStatus} />
  ) : (
    <UnitScrollScreen title={membership.unit.name}>
      <LoadingState
        loadStatus={loadStatus}
        errorTitle={t('unit.board.loadFailed')}
      />
    </UnitScrollScreen>
  );
}
