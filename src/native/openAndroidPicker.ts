import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { uses24HourClock } from 'react-native-localize';
import { getUtcCalendarDate } from '../domain/calendarDate';
import { getInstantAt, getLocalDate, type TimeZone } from '../domain/localTime';
import type { DateTimePickerProps } from '../services/DateTimePicker';

const NOON = { hour: 12, minute: 0 };

function convertToLocalNoon(date: Date, timeZone: TimeZone): Date {
  return new Date(getInstantAt(getUtcCalendarDate(date.getTime()), NOON, timeZone));
}

/**
 * The calendar reads `maximumDate` in the device's time zone whatever `timeZoneName` is, and east of
 * UTC would offer the following day. So this dialog gets local instants.
 */
function openDateDialog(
  { value, maximumDate, onChange, onCancel }: DateTimePickerProps,
  timeZone: TimeZone,
): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: convertToLocalNoon(value, timeZone),
    maximumDate: maximumDate && convertToLocalNoon(maximumDate, timeZone),
    onValueChange: (_event, date) => onChange(new Date(getLocalDate(date.getTime(), timeZone))),
    onDismiss: onCancel,
    onError: onCancel,
  });
}

function openTimeDialog({ value, onChange, onCancel }: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode: 'time',
    value,
    timeZoneName: 'UTC',
    is24Hour: uses24HourClock(),
    onValueChange: (_event, time) => onChange(time),
    onDismiss: onCancel,
    onError: onCancel,
  });
}

export function openAndroidPicker(props: DateTimePickerProps, timeZone: TimeZone): void {
  if (props.mode === 'date') {
    openDateDialog(props, timeZone);
  } else {
    openTimeDialog(props);
  }
}
