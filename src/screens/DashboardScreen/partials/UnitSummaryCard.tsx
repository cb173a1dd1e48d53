import {evaluateBoard} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Divider} from '@components/atoms/Divider';
import {StatRow} from '@components/molecules/StatRow';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useBoard} from '@hooks/unit/useBoard';
import {useToday} from '@hooks/useToday';
import {useStackNavigation} from '@navigation/navigationHooks';
import {joinTextParts} from '@screens/shared/statusMappers';
import {UnitHeadline} from '@screens/shared/unit/UnitHeadline';
import {
  formatSharingCount,
  formatStatus,
  formatUpdateAge,
  STATUSES_BY_URGENCY,
} from '@screens/shared/unit/unitMappers';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

export function UnitSummaryCard({unitName}: {unitName: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const {board, loadStatus} = useBoard();
  const counts = useMemo(
    () => (board?.snapshots.length ? evaluateBoard(board, today).counts : null),
    [board, today],
  );
  const message = board
    ? joinTextParts([
        formatSharingCount(board),
        formatUpdateAge(board.fetchedAt, today),
      ])
    : (loadStatus.errorMessage ?? t('common.loading'));

  return (
    <SummaryCard>
      <UnitHeadline
        label={t('unit.dashboard.title')}
        title={unitName}
        message={message}
      />
      {counts && (
        <>
          <Divider />
          <StatRow
            stats={STATUSES_BY_URGENCY.map(status => ({
              label: formatStatus(status),
              text: t('common.number', {value: counts[status]}),
            }))}
          />
        </>
      )}
      <Button
        label={t('unit.board.open')}
        icon={faUsers}
        onPress={() => navigation.navigate('UnitBoard')}
      />
    </SummaryCard>
  );
}
