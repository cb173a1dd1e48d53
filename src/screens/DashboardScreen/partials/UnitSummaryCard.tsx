import {evaluateBoard} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Row} from '@components/atoms/Stack';
import {StatusBadge} from '@components/atoms/StatusBadge';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useBoard} from '@hooks/unit/useBoard';
import {useLogbook} from '@hooks/useLogbook';
import {useToday} from '@hooks/useToday';
import {useStackNavigation} from '@navigation/navigationHooks';
import {joinTextParts} from '@screens/shared/textMappers';
import {UnitHeadline} from '@screens/shared/unit/UnitHeadline';
import {
  formatSharingCount,
  formatUpdateAge,
  STATUSES_BY_URGENCY,
} from '@screens/shared/unit/unitMappers';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {UrgentMembersCard} from './UrgentMembersCard';

const COUNT_KEYS = [...STATUSES_BY_URGENCY, 'none'] as const;

export function UnitSummaryCard({unitName}: {unitName: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const hasAirframes = useLogbook(state => state.airframes.length > 0);
  const {board, loadStatus} = useBoard();
  const evaluation = useMemo(
    () => (board?.snapshots.length ? evaluateBoard(board, today) : null),
    [board, today],
  );
  const message = board
    ? joinTextParts([
        formatSharingCount(board),
        formatUpdateAge(board.fetchedAt, today),
      ])
    : (loadStatus.errorMessage ?? t('common.loading'));
  const openBoard = () => navigation.navigate('UnitBoard');

  return (
    <>
      <SummaryCard>
        <UnitHeadline
          label={t('unit.dashboard.title')}
          title={unitName}
          message={message}
        />
        {evaluation && (
          <Row gap="xs" isWrapping>
            {COUNT_KEYS.filter(key => evaluation.counts[key] > 0).map(key => (
              <StatusBadge
                key={key}
                tone={key === 'none' ? 'neutral' : key}
                label={t(`unit.dashboard.counts.${key}`, {
                  count: evaluation.counts[key],
                })}
              />
            ))}
          </Row>
        )}
        <Button
          label={t('unit.board.open')}
          icon={faUsers}
          onPress={openBoard}
        />
      </SummaryCard>
      {evaluation && !hasAirframes && (
        <UrgentMembersCard
          members={evaluation.members}
          today={today}
          onPress={openBoard}
        />
      )}
    </>
  );
}
