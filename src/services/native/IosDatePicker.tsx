import {toCalendarDate} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Sheet} from '@components/organisms/Sheet';
import DateTimePicker from '@react-native-community/datetimepicker';
import type {DatePickerProps} from '@services/types';
import {ColorSchemeContext, useColors} from '@theme/theme';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {toPickerDates} from './pickerDates';

export function IosDatePicker(props: DatePickerProps) {
  return (
    <Sheet
      isVisible={props.isVisible}
      title={props.title}
      onClose={props.onCancel}>
      <InlineCalendar {...props} />
    </Sheet>
  );
}

/** UIDatePicker also reports each turn of its month and year wheels, so only Done selects. */
function InlineCalendar({
  value,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [draftDate, setDraftDate] = useState(value);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        {...toPickerDates({value: draftDate, minimumDate, maximumDate})}
        accentColor={colors.link}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setDraftDate(toCalendarDate(date))}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(draftDate)} />
    </>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
