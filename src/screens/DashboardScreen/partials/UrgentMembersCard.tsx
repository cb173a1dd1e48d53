import type {BoardSnapshot, CalendarDate} from '@bladetime/core';
import {ListCard} from '@components/molecules/ListCard';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ReadinessItemRow} from '@screens/shared/ReadinessItemRow';
import {formatItemName} from '@screens/shared/statusMappers';
import {
  formatMemberName,
  formatStaleWarning,
} from '@screens/shared/unit/unitMappers';
import {useTranslation} from 'react-i18next';

const MAX_MEMBER_COUNT = 4;

interface UrgentMembersCardProps {
  /** Evaluated for `today`, most urgent first. */
  members: readonly BoardSnapshot[];
  today: CalendarDate;
  onPress(): void;
}

export function UrgentMembersCard({
  members,
  today,
  onPress,
}: UrgentMembersCardProps) {
  const {t} = useTranslation();
  const rows = members.slice(0, MAX_MEMBER_COUNT).flatMap(member => {
    const [item] = member.items;
    return item && item.status !== 'green' ? [{member, item}] : [];
  });
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('unit.export.mostUrgent')} />
      <ListCard>
        {rows.map(({member, item}) => (
          <ReadinessItemRow
            key={member.userId}
            item={item}
            date={today}
            title={formatMemberName(member)}
            description={[
              formatItemName(item),
              formatStaleWarning(member, today),
            ]
              .filter(Boolean)
              .join('\n')}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </>
  );
}
