import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../../services/DateTimePicker';
import { useAppContext } from '../../hooks/useAppContext';
import { useTheme } from '../../theme/theme';
import { ConfirmDialog } from './ConfirmDialog';

interface DateTimeDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'label' | 'maximumDate' | 'onCancel'
> {
  /** Holds a wall-clock value in its UTC fields, as does the confirmed value. */
  initialValue: Date;
  onConfirm: (value: Date) => void;
}

/** The platform's date or time picker, open for as long as it is mounted. */
export function DateTimeDialog({
  initialValue,
  onConfirm,
  ...props
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { Component: Picker, presentation } = useAppContext().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { ...props, value, colorScheme, accentColor: colors.accent };

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={onConfirm} />;
  }
  return (
    <ConfirmDialog
      title={props.label}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(value)}
      onCancel={props.onCancel}
    >
      <Picker {...pickerProps} onChange={setValue} />
    </ConfirmDialog>
  );
}
