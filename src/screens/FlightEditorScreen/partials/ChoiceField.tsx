import {getTagKey, normalizeTags} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {Column} from '@components/atoms/Stack';
import {RadioChips} from '@components/molecules/RadioChips';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {TextField, type TextFieldProps} from '@components/molecules/TextField';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {useFlightTextField} from '@hooks/flights/useFlightTextField';
import {useState} from 'react';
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
  const textField = useFlightTextField(control, name);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`flights.${name}.title`);

  const visibleOptions = isExpanded
    ? options
    : normalizeTags([
        ...options.slice(0, collapsedOptionCount),
        textField.value,
      ]);
  const selectedOption =
    visibleOptions.find(
      option => getTagKey(option) === getTagKey(textField.value),
    ) ?? '';

  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <RadioChips
        label={title}
        options={visibleOptions.map(option => ({value: option, label: option}))}
        value={selectedOption}
        onChange={option =>
          textField.onChangeText(option === selectedOption ? '' : option)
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
        <TextField
          label={t(`flights.${name}.custom`)}
          placeholder={t(`flights.${name}.custom`)}
          isLabelHidden
          autoCorrect={false}
          enterKeyHint="done"
          selectTextOnFocus
          {...inputProps}
          {...textField}
        />
      )}
    </Column>
  );
}
