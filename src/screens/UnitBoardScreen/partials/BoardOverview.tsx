import {formatDate, type Membership} from '@bladetime/core';
import {Column} from '@components/atoms/Stack';
import {Callout} from '@components/molecules/Callout';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {useSyncStore} from '@hooks/sync/useSyncStore';
import type {LoadStatus} from '@hooks/unit/loadStatus';
import {useIsBoardMemoryOnly} from '@hooks/unit/useBoard';
import type {BoardControls} from '@hooks/unit/useBoardView';
import {formatTimestamp} from '@screens/shared/dateMappers';
import {JoinCodeCard} from '@screens/shared/unit/JoinCodeCard';
import {
  formatSharingCount,
  formatUpdateAge,
} from '@screens/shared/unit/unitMappers';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BoardFilters} from './BoardFilters';

interface BoardOverviewProps {
  unit: Membership['unit'];
  controls: BoardControls;
  loadStatus: LoadStatus;
}

export function BoardOverview({
  unit,
  controls,
  loadStatus,
}: BoardOverviewProps) {
  const {t} = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  const isMemoryOnly = useIsBoardMemoryOnly();
  const {board, date, today} = controls.view;
  const reason = isOnline ? loadStatus.errorMessage : t('unit.board.offline');
  const retryAction = {
    label: t('common.retry'),
    isBusy: loadStatus.isLoading,
    onPress: loadStatus.retry,
  };

  return (
    <Column gap="sm" style={styles.overview}>
      {reason !== null && (
        <Callout
          icon={faLinkSlash}
          message={t('unit.board.outdated', {
            reason,
            timestamp: formatTimestamp(board.fetchedAt, today),
          })}
          action={isOnline ? retryAction : undefined}
        />
      )}
      {isMemoryOnly && <Callout message={t('unit.board.memoryOnly')} />}
      {board.snapshots.length > 0 ? (
        <BoardFilters {...controls} />
      ) : (
        <JoinCodeCard unit={unit} />
      )}
      {date !== today && (
        <Callout
          icon={faCalendar}
          message={t('unit.board.forecast', {date: formatDate(date)})}
          action={{
            label: t('unit.board.backToToday'),
            onPress: () => controls.setDate(today),
          }}
        />
      )}
      <SectionHeader
        title={formatSharingCount(board)}
        detail={formatUpdateAge(board.fetchedAt, today)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({overview: {paddingBottom: spacing.md}});
