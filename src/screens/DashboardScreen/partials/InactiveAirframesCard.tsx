import type {AirframeGroup, CalendarDate} from '@bladetime/core';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {useStackNavigation} from '@navigation/navigationHooks';
import {DisclosureRow} from '@screens/shared/DisclosureRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatLastFlight} from '../mappers';

interface InactiveAirframesCardProps {
  groups: readonly AirframeGroup[];
  today: CalendarDate;
}

export function InactiveAirframesCard({
  groups,
  today,
}: InactiveAirframesCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <DisclosureRow
        title={t('currency.airframe.inactive', {count: groups.length})}
        subtitle={t('currency.airframe.inactiveReason')}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        groups.map(group => (
          <ListRow
            key={group.airframeId}
            title={group.name}
            subtitle={formatLastFlight(group, today)}
            value={t('currency.airframe.addMinimums')}
            onPress={() =>
              navigation.navigate('Minimums', {airframeId: group.airframeId})
            }
          />
        ))}
    </ListCard>
  );
}
