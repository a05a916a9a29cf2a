import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { TimeZone } from '../domain/localTime';
import type { DateTimePicker, DateTimePickerProps } from '../services/DateTimePicker';
import { openAndroidPicker } from './openAndroidPicker';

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
  timeZone,
  ...props
}: DateTimePickerProps & { timeZone: TimeZone }): ReactNode {
  const { mode } = props;
  const openDialog = useEffectEvent(() => openAndroidPicker(props, timeZone));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function createNativeDateTimePicker(timeZone: TimeZone): DateTimePicker {
  if (Platform.OS === 'ios') {
    return { presentation: 'inline', Component: IosPicker };
  }
  return {
    presentation: 'dialog',
    Component: (props) => <AndroidPicker {...props} timeZone={timeZone} />,
  };
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
