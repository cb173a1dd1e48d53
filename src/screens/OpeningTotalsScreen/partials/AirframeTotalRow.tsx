import {formatDate, getTotalTenths} from '@bladetime/core';
import {Hours} from '@components/atoms/Hours';
import {ListRow} from '@components/molecules/ListRow';
import {faHelicopter} from '@fortawesome/free-solid-svg-icons/faHelicopter';
import type {AirframeTotal} from '@hooks/planning/useOpeningTotals';
import {listDurationLabels} from '@screens/shared/durationMappers';
import {joinTextParts} from '@screens/shared/statusMappers';
import {useTranslation} from 'react-i18next';

interface AirframeTotalRowProps {
  airframeTotal: AirframeTotal;
  onPress(): void;
}

export function AirframeTotalRow({
  airframeTotal: {airframeName, openingTotal, isSaved},
  onPress,
}: AirframeTotalRowProps) {
  const {t} = useTranslation();
  const {asOfDate, durationTenths} = openingTotal;
  const details = [
    t('planning.totals.asOf', {date: formatDate(asOfDate)}),
    joinTextParts(listDurationLabels(durationTenths)),
  ].join('\n');
  return (
    <ListRow
      icon={faHelicopter}
      title={airframeName}
      subtitle={isSaved ? details : t('planning.totals.none')}
      trailing={
        isSaved ? <Hours tenths={getTotalTenths(durationTenths)} /> : undefined
      }
      onPress={onPress}
    />
  );
}
