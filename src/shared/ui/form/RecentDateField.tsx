import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays, type CalendarDate } from '../../../domain/calendarDate';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatter } from '../../hooks/useFormatter';
import { Chip, ChipGroup } from '../Chip';
import { DateDialog } from '../overlays/DateDialog';
import { Field, type FieldProps } from './Field';

interface RecentDateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** A chip before the dates, which stands for a null `value`. */
  leading?: ReactNode;
}

/** For the date of an event: Today and Yesterday are one tap away. */
export function RecentDateField({
  value,
  onChange,
  leading,
  ...fieldProps
}: RecentDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useCurrentDate();
  const [isPicking, setIsPicking] = useState(false);
  const recentDates = [today, addCalendarDays(today, -1)];
  const isOtherDate = value !== null && !recentDates.includes(value);
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {leading}
        {recentDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatRelativeDate(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-blank-outline"
          label={isOtherDate ? formatRelativeDate(value) : t('common.otherDate')}
          isSelected={isOtherDate}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <DateDialog
          label={fieldProps.label}
          initialDate={value}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
