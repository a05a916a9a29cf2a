import type { ReactNode } from 'react';
import { type CalendarDate, getUtcCalendarDate } from '../../../domain/calendarDate';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { DateTimeDialog } from './DateTimeDialog';

interface DateDialogProps {
  label: string;
  /** Null starts at today. */
  initialDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Picks a date up to today. Confirming calls `onClose` and then `onSelect`. */
export function DateDialog({ label, initialDate, onSelect, onClose }: DateDialogProps): ReactNode {
  const today = useCurrentDate();

  function confirmDate(value: Date): void {
    onClose();
    onSelect(getUtcCalendarDate(value.getTime()));
  }

  return (
    <DateTimeDialog
      mode="date"
      label={label}
      initialValue={new Date(initialDate ?? today)}
      maximumDate={new Date(today)}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}
