import {
  CONDITIONS,
  formatHours,
  getInstrumentTenths,
  type DurationTenths,
} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {RadioChips} from '@components/molecules/RadioChips';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {
  getAddableInstrumentTenths,
  type FlightFormControl,
} from '@hooks/flights/flightForm';
import {spacing} from '@theme/tokens';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

/** Explains how the category in the row above relates to the total. */
export function CategoryNote({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}) {
  return (
    <Column gap="xs" style={styles.note}>
      <Text variant="caption" isSecondary>
        {message}
      </Text>
      {children}
    </Column>
  );
}

interface InstrumentNoteProps {
  control: FlightFormControl;
  duration: DurationTenths;
  onDurationChange(duration: DurationTenths): void;
}

export function InstrumentNote({
  control,
  duration,
  onDurationChange,
}: InstrumentNoteProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'includedInstrumentTenths'});
  const [hasAdded, setHasAdded] = useState(false);
  const addableTenths = getAddableInstrumentTenths(duration, field.value);
  const canAdd = addableTenths > 0;

  function addToDay() {
    onDurationChange({...duration, day: duration.day + addableTenths});
    field.onChange(getInstrumentTenths(duration));
    setHasAdded(true);
  }

  // The chip stays, disabled, so that the second tap of a double tap reaches no other control.
  return (
    <CategoryNote message={t('flights.hours.instrumentNote')}>
      {(canAdd || hasAdded) && (
        <ChipGroup>
          <Chip
            label={
              canAdd
                ? t('flights.hours.addToDay', {
                    hours: formatHours(addableTenths),
                  })
                : t('flights.hours.addedToDay')
            }
            icon={canAdd ? faPlus : faCheck}
            isAction
            isDisabled={!canAdd}
            onPress={addToDay}
          />
        </ChipGroup>
      )}
    </CategoryNote>
  );
}

export function SimulatorNote({control}: {control: FlightFormControl}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'simulatorCondition'});
  const options = [
    {value: null, label: t('flights.hours.noCondition')},
    ...CONDITIONS.map(value => ({
      value,
      label: t(`common.categoryShort.${value}`),
    })),
  ];
  return (
    <CategoryNote message={t('flights.hours.simulatorNote')}>
      <RadioChips
        label={t('flights.hours.simulatorCondition')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </CategoryNote>
  );
}

const styles = StyleSheet.create({note: {paddingBottom: spacing.md}});
