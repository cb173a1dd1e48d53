import {Chip} from '@components/atoms/Chip';
import {FieldError} from '@components/atoms/FieldError';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {RadioChips} from '@components/molecules/RadioChips';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {useAirframePicker} from '@hooks/flights/useAirframePicker';
import {spacing} from '@theme/tokens';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

export function AirframeField({control}: {control: FlightFormControl}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'airframeId'});
  const {options, openAddAirframe} = useAirframePicker(
    field.value,
    field.onChange,
  );
  const hasOptions = options.length > 0;
  return (
    <Column gap="sm" style={styles.field}>
      {!hasOptions && <Text isSecondary>{t('flights.airframe.none')}</Text>}
      <RadioChips
        label={t('common.airframe')}
        options={options}
        value={field.value}
        onChange={field.onChange}>
        <Chip
          label={t('flights.airframe.add')}
          icon={faPlus}
          isLabelHidden={hasOptions}
          isHighlighted={!hasOptions}
          onPress={openAddAirframe}
        />
      </RadioChips>
      <FieldError
        message={fieldState.error && t('flights.errors.airframeMissing')}
      />
    </Column>
  );
}

// The negative margin offsets the padding of the chips' touch targets.
const styles = StyleSheet.create({field: {marginVertical: -spacing.xs}});
