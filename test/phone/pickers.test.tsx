import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayPicker, TimePicker } from '../../app/src/device/phone/pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('../../app/src/device/phone/picker-sheet', () => ({ PickerSheet: ({ children }) => children }));

/** Returns the props that the platform's native picker received. */
function openPicker(Picker, props) {
  render(<Picker label="When" locale="en" textStyle={{}} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'When' }));
  return (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

test.each([
  ['day', DayPicker, '2027-03-28'],
  ['time', TimePicker, '23:45'],
])('a %s passes through the native picker unchanged', (_name, Picker, value) => {
  const onChange = jest.fn();
  const nativeProps = openPicker(Picker, { value, onChange });

  nativeProps.onValueChange({}, nativeProps.value);

  expect(nativeProps.timeZoneName).toBe('UTC');
  expect(onChange.mock.calls).toEqual([[value]]);
});
