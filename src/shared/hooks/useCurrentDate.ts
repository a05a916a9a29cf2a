import { createContext } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { useRequiredContext } from './useRequiredContext';

export const CurrentDateContext = createContext<CalendarDate | null>(null);

/** Today's local date. It updates at midnight and when the app returns to the foreground. */
export function useCurrentDate(): CalendarDate {
  return useRequiredContext(CurrentDateContext, 'CurrentDateContext');
}
