import type { ComponentType } from 'react';

/** Each `Date` holds a wall-clock value in its UTC fields, so no time zone affects it. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximumDate?: Date;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onChange: (value: Date) => void;
  onCancel: () => void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens its own window when mounted and calls `onChange` once. An `inline` one
   * is a view that calls `onChange` on every edit.
   */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}
