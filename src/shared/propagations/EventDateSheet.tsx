import { type ReactNode, useState } from 'react';
import { getUserMessage, UserFacingError } from '../../commands/UserFacingError';
import type { CalendarDate } from '../../domain/calendarDate';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RecentDateField } from '../ui/form/RecentDateField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';

/** Shows a command's error in the sheet. Pass it as the command's `onError`. */
export type ShowError = (error: unknown) => void;

interface EventDateSheetProps {
  title: string;
  message?: string;
  dateLabel: string;
  /** Defaults to today. */
  initialDate?: CalendarDate;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy: boolean;
  hasUnsavedInput?: boolean;
  onConfirm: (date: CalendarDate, showError: ShowError) => void;
  onClose: () => void;
  /** Further fields, shown above the date. They show their own errors. */
  children?: ReactNode;
}

interface SheetError {
  message: string;
  isDateError: boolean;
}

/** Asks on which day something happened. */
export function EventDateSheet({
  message,
  dateLabel,
  initialDate,
  confirmLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: EventDateSheetProps): ReactNode {
  const today = useCurrentDate();
  const [date, setDate] = useState(initialDate ?? today);
  const [sheetError, setSheetError] = useState<SheetError | null>(null);

  function changeDate(newDate: CalendarDate): void {
    setDate(newDate);
    setSheetError(null);
  }

  function showError(error: unknown): void {
    setSheetError({
      message: getUserMessage(error),
      isDateError: error instanceof UserFacingError && error.field !== undefined,
    });
  }

  return (
    <Sheet {...sheetProps}>
      {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
      {children}
      <RecentDateField
        label={dateLabel}
        value={date}
        error={sheetError?.isDateError ? sheetError.message : undefined}
        onChange={changeDate}
      />
      {sheetError && !sheetError.isDateError && <Notice isError message={sheetError.message} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={() => onConfirm(date, showError)}
      />
    </Sheet>
  );
}
