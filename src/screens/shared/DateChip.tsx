import {formatDate, type CalendarDate} from '@bladetime/core';
import {Chip} from '@components/atoms/Chip';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {useRuntime} from '@hooks/useRuntime';
import type {DatePickerProps} from '@services/types';
import {useState} from 'react';

interface DateChipProps extends Pick<
  DatePickerProps,
  'title' | 'value' | 'minimumDate' | 'maximumDate'
> {
  /** Defaults to the formatted `value`. */
  label?: string;
  isSelected?: boolean;
  onChange(date: CalendarDate): void;
}

/** A chip that opens the platform's date picker. */
export function DateChip({
  label,
  isSelected,
  onChange,
  ...pickerProps
}: DateChipProps) {
  const {DatePicker} = useRuntime().services;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const chipLabel = label ?? formatDate(pickerProps.value);
  return (
    <>
      <Chip
        label={chipLabel}
        accessibilityLabel={`${pickerProps.title}: ${chipLabel}`}
        icon={faCalendar}
        isDropdown
        isSelected={isSelected}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        onSelect={date => {
          setIsPickerVisible(false);
          onChange(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
        {...pickerProps}
      />
    </>
  );
}
