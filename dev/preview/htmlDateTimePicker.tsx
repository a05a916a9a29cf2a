import type { ReactNode } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/DateTimePicker';

function HtmlPicker({
  mode,
  label,
  value,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const isoValue = value.toISOString();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? isoValue.slice(0, 10) : isoValue.slice(11, 16)}
      max={maximumDate?.toISOString().slice(0, 10)}
      onChange={({ target }) => {
        if (target.valueAsDate) {
          onChange(target.valueAsDate);
        }
      }}
      style={{
        colorScheme,
        padding: 14,
        border: 0,
        borderRadius: 16,
        font: '16px Roboto, system-ui',
        background: '#8883',
      }}
    />
  );
}

export const htmlDateTimePicker: DateTimePicker = { presentation: 'inline', Component: HtmlPicker };
