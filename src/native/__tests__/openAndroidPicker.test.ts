import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { openAndroidPicker } from '../openAndroidPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const AUCKLAND_OFFSET_MINUTES = 13 * 60;

function openDatePicker() {
  const onChange = jest.fn();
  const onCancel = jest.fn();
  openAndroidPicker(
    {
      mode: 'date',
      label: 'Start date',
      value: new Date('2027-01-05'),
      maximumDate: new Date('2027-01-08'),
      colorScheme: 'dark',
      accentColor: 'green',
      onChange,
      onCancel,
    },
    { getUtcOffsetMinutes: () => AUCKLAND_OFFSET_MINUTES },
  );
  const options = jest.mocked(DateTimePickerAndroid).open.mock.lastCall?.[0];
  return { options, onChange, onCancel };
}

it('passes maximumDate as an instant on the same local date', () => {
  const { options } = openDatePicker();

  expect(options?.maximumDate).toEqual(new Date('2027-01-08T12:00+13:00'));
});

it('reports the selected local date as UTC midnight', () => {
  const { options, onChange } = openDatePicker();
  const date = new Date('2027-01-06T12:00+13:00');
  const nativeEvent = { timestamp: date.getTime(), utcOffset: AUCKLAND_OFFSET_MINUTES };

  options?.onValueChange?.({ nativeEvent }, date);

  expect(onChange).toHaveBeenCalledWith(new Date('2027-01-06'));
});

it('calls onCancel when the dialog fails to open', () => {
  const { options, onCancel } = openDatePicker();

  options?.onError?.(new Error('no activity'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
