import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDatePicker} from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function buildPicker(props) {
  return (
    <AndroidDatePicker
      isVisible
      title="Date"
      value="2027-01-08"
      onSelect={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

describe('AndroidDatePicker', () => {
  it('opens no dialog while isVisible is false', () => {
    render(buildPicker({isVisible: false}));

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  it('passes each date as local noon', () => {
    render(buildPicker({minimumDate: '1997-01-09', maximumDate: '2027-01-09'}));

    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 0, 8, 12),
      minimumDate: new Date(1997, 0, 9, 12),
      maximumDate: new Date(2027, 0, 9, 12),
    });
  });

  it('does not reopen the dialog when its callbacks change', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the local calendar date to the latest onSelect', () => {
    const onSelect = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker({onSelect}));

    getDialogOptions().onValueChange({}, new Date(2026, 11, 31, 23, 30));

    expect(onSelect).toHaveBeenCalledWith('2026-12-31');
  });

  it.each(['onDismiss', 'onError'])('calls onCancel from %s', callbackName => {
    const onCancel = jest.fn();
    render(buildPicker({onCancel}));

    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
