import {DropdownChip} from '@components/organisms/DropdownChip';
import {useAirframeOptions} from '@hooks/useAirframeOptions';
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
  const flights = useLogbook(state => state.flights);
  const flownAirframeIds = useMemo(
    () => [...new Set(flights.map(flight => flight.airframeId))],
    [flights],
  );
  const airframeOptions = useAirframeOptions(flownAirframeIds);

  return (
    <DropdownChip
      title={t('common.airframe')}
      options={[
        {value: null, label: t('common.allAirframes')},
        ...airframeOptions,
      ]}
      value={value}
      isActive={value !== null}
      onChange={onChange}
    />
  );
}
