import type { ReactNode } from 'react';
import {
  type CalendarDate,
  getUtcCalendarDate,
  MILLISECONDS_PER_DAY,
} from '../../../domain/calendarDate';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { DateTimeDialog } from './DateTimeDialog';

interface DateDialogProps {
  label: string;
  /** Null starts at today. */
  initialDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

// Android's picker reads its limit in the device's time zone; noon keeps that on the same day.
function getUtcNoon(date: CalendarDate): Date {
  return new Date(Date.parse(date) + MILLISECONDS_PER_DAY / 2);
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
      initialValue={getUtcNoon(initialDate ?? today)}
      maximumDate={getUtcNoon(today)}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}
