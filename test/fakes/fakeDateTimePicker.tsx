import { TextInput } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Accepts `YYYY-MM-DD` or `HH:MM` as text. Tests drive it with `pickDateTime`. */
function FakePicker({ mode, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      testID="date-time-picker"
      onChangeText={(text) => onChange(new Date(mode === 'date' ? text : `2000-01-01T${text}Z`))}
    />
  );
}

export const fakeDateTimePicker: DateTimePicker = { presentation: 'inline', Component: FakePicker };
