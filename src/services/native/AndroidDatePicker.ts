import {toCalendarDate} from '@bladetime/core';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {DatePickerProps} from '@services/types';
import {useEffect, useEffectEvent} from 'react';
import {toPickerDates} from './pickerDates';

/** Uses the imperative API: the library's component resets the selection when a callback changes. */
export function AndroidDatePicker(props: DatePickerProps) {
  const {isVisible, onSelect, onCancel} = props;
  const selectDate = useEffectEvent((date: Date) =>
    onSelect(toCalendarDate(date)),
  );
  const cancelSelection = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...toPickerDates(props),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [isVisible]);

  return null;
}
