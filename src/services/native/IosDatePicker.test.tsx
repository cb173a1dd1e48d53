import '@i18n/i18n';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {IosDatePicker} from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const callbacks = {onSelect: jest.fn(), onCancel: jest.fn()};
  render(
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      <IosDatePicker
        isVisible
        title="Date"
        value="2027-01-08"
        maximumDate="2027-01-09"
        {...callbacks}
      />
    </SafeAreaInsetsContext>,
  );
  return callbacks;
}

const getCalendar = () => screen.UNSAFE_getByType('DateTimePicker');

describe('IosDatePicker', () => {
  it('passes each date to an inline calendar as local noon', () => {
    renderPicker();

    expect(getCalendar().props).toMatchObject({
      display: 'inline',
      value: new Date(2027, 0, 8, 12),
      minimumDate: undefined,
      maximumDate: new Date(2027, 0, 9, 12),
    });
  });

  it('selects only the date that is shown when Done is pressed', () => {
    const {onSelect} = renderPicker();

    fireEvent(getCalendar(), 'valueChange', {}, new Date(2026, 11, 8, 12));
    fireEvent(getCalendar(), 'valueChange', {}, new Date(2026, 11, 31, 12));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onSelect.mock.calls).toEqual([['2026-12-31']]);
  });

  it('calls onCancel when the sheet is closed', () => {
    const {onCancel} = renderPicker();

    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
