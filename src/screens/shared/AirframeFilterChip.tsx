import {getAirframeName} from '@bladetime/core';
import {DropdownChip} from '@components/organisms/DropdownChip';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

interface AirframeFilterChipProps {
  /** null is all airframes. */
  value: string | null;
  onChange(airframeId: string | null): void;
}

/** Offers every live airframe, and every deleted one that still has flights. */
export function AirframeFilterChip({value, onChange}: AirframeFilterChipProps) {
  const {t} = useTranslation();
  const airframes = useLogbook(state => state.airframes);
  const airframeNames = useLogbook(state => state.airframeNames);
  const flights = useLogbook(state => state.flights);

  const options = useMemo(() => {
    const airframeIds = new Set(airframes.map(airframe => airframe.id));
    flights.forEach(flight => airframeIds.add(flight.airframeId));
    return [
      {value: null, label: t('common.allAirframes')},
      ...[...airframeIds].map(id => ({
        value: id,
        label: getAirframeName(airframeNames, id),
      })),
    ];
  }, [airframes, airframeNames, flights, t]);

  return (
    <DropdownChip
      title={t('common.airframe')}
      options={options}
      value={value}
      isActive={value !== null}
      onChange={onChange}
    />
  );
}
