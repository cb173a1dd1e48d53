import {
  groupByKey,
  type CalendarDate,
  type ReadinessItem,
  type RemainingRequirement,
} from '@bladetime/core';
import {Text} from '@components/atoms/Text';
import {EmptyState} from '@components/molecules/EmptyState';
import {ListCard} from '@components/molecules/ListCard';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {
  formatQualifyingAmount,
  formatRequirement,
} from '@screens/shared/ruleMappers';
import {getUnmetIcon, mapItemStatus} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ForecastRow} from './ForecastRow';

interface RequirementListProps {
  requirements: readonly RemainingRequirement[];
  today: CalendarDate;
}

export function RequirementList({requirements, today}: RequirementListProps) {
  const {t} = useTranslation();
  if (requirements.length === 0) {
    return (
      <EmptyState
        icon={faHelicopter}
        title={t('planning.forecast.noRequirementsTitle')}
        message={t('planning.forecast.noRequirementsMessage')}
      />
    );
  }

  const groups = groupByKey(requirements, ({item}) => item.airframeName ?? '');
  const formatBadgeLabel = (
    item: ReadinessItem,
    dueDate: CalendarDate | null,
  ) =>
    dueDate === null
      ? mapItemStatus(item, today).badgeLabel
      : t('planning.forecast.by', {date: formatCompactDate(dueDate, today)});

  return (
    <>
      {[...groups].map(([airframeName, group]) => (
        <Fragment key={airframeName}>
          <SectionHeader title={airframeName} />
          <ListCard>
            {group.map(({item, rule, amount, dueDate}) => (
              <ForecastRow
                key={rule.id}
                item={item}
                title={formatQualifyingAmount(rule, amount)}
                description={joinTextParts([
                  rule.name,
                  formatRequirement(rule),
                ])}
                badge={{
                  tone: item.status,
                  icon: getUnmetIcon(item.status),
                  label: formatBadgeLabel(item, dueDate),
                }}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <Text variant="caption" isSecondary isCentered>
        {t('planning.forecast.requirementsHint')}
      </Text>
    </>
  );
}
