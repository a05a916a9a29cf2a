import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePicker, DateTimePickerProps } from '../services/DateTimePicker';

function IosPicker({
  mode,
  label,
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <RNDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      timeZoneName="UTC"
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, newValue) => onChange(newValue)}
      style={styles.centered}
    />
  );
}

// The library's component would reopen the dialog, and reset its selection, on every render.
function AndroidPicker({
  mode,
  value,
  maximumDate,
  onChange,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock(),
      onValueChange: (_event, newValue) => onChange(newValue),
      onDismiss: onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: IosPicker }
    : { presentation: 'dialog', Component: AndroidPicker };

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
