import { type ReactNode, useState } from 'react';
import type { CalendarDate } from '../../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { DateDialog } from '../overlays/DateDialog';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  value,
  placeholder = '',
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={value ? formatRelativeDate(value) : placeholder}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateDialog
          label={fieldProps.label}
          initialDate={value}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
