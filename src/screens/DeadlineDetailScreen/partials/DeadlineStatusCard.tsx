import {countDaysBetween, formatDate} from '@bladetime/core';
import {Column, Row} from '@components/atoms/Stack';
import {StatusBadge} from '@components/atoms/StatusBadge';
import {Text} from '@components/atoms/Text';
import {StatusHeadline} from '@components/molecules/StatusHeadline';
import {SummaryCard} from '@components/molecules/SummaryCard';
import type {DeadlineEntry} from '@hooks/planning/useDeadlineEntries';
import {useToday} from '@hooks/useToday';
import {useTranslation} from 'react-i18next';

export function DeadlineStatusCard({deadline, item}: DeadlineEntry) {
  const {t} = useTranslation();
  const dayCount = countDaysBetween(useToday(), deadline.dueDate);
  const date = formatDate(deadline.dueDate, 'fullWithWeekday');
  const isLapsed = item.status === 'red';
  return (
    <SummaryCard>
      <Column accessible gap="xs">
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="overline" color="accent">
            {t('planning.deadlineDetail.title')}
          </Text>
          <StatusBadge
            tone={item.status}
            label={t(`common.status.${item.status}`)}
          />
        </Row>
        <StatusHeadline
          title={
            isLapsed
              ? t('currency.detail.daysOverdue', {count: -dayCount})
              : t('currency.detail.daysLeft', {count: dayCount})
          }
          subtitle={
            isLapsed
              ? t('currency.item.wasDue', {date})
              : t('currency.detail.currentThrough', {date})
          }
        />
      </Column>
    </SummaryCard>
  );
}
