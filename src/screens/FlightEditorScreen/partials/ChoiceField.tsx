import {getTagKey, normalizeTags} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Column} from '@components/atoms/Stack';
import {RadioChips} from '@components/molecules/RadioChips';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {TextFieldProps} from '@components/molecules/TextField';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface ChoiceFieldProps extends Pick<
  TextFieldProps,
  'maxLength' | 'autoCapitalize' | 'autoFocus'
> {
  control: FlightFormControl;
  name: 'dutyPosition' | 'mission';
  options: readonly string[];
  /** How many options show before "Other…" is pressed. Defaults to all. */
  collapsedOptionCount?: number;
}

/** One of `options`, custom text, or blank: pressing the selected chip clears it. */
export function ChoiceField({
  control,
  name,
  options,
  collapsedOptionCount,
  ...inputProps
}: ChoiceFieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name});
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`flights.${name}.title`);

  const visibleOptions = isExpanded
    ? options
    : normalizeTags([...options.slice(0, collapsedOptionCount), field.value]);
  const selectedOption =
    visibleOptions.find(
      option => getTagKey(option) === getTagKey(field.value),
    ) ?? '';

  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <RadioChips
        label={title}
        options={visibleOptions.map(option => ({value: option, label: option}))}
        value={selectedOption}
        onChange={option =>
          field.onChange(option === selectedOption ? '' : option)
        }>
        {!isExpanded && (
          <Chip
            label={t('flights.editor.other')}
            accessibilityLabel={t(`flights.${name}.other`)}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RadioChips>
      {isExpanded && (
        <ControlledTextField
          control={control}
          name={name}
          label={t(`flights.${name}.custom`)}
          placeholder={t(`flights.${name}.custom`)}
          isLabelHidden
          icon={faPen}
          invalidMessage={t('flights.errors.invalidText')}
          selectTextOnFocus
          {...inputProps}
        />
      )}
    </Column>
  );
}
