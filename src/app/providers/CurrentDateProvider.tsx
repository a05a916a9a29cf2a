import { type ReactNode, useEffect, useState } from 'react';
import { publishChange } from '../../commands/commitWrite';
import { addCalendarDays } from '../../domain/calendarDate';
import { getInstantAt, getLocalDate } from '../../domain/localTime';
import { useAppContext } from '../../shared/hooks/useAppContext';
import { CurrentDateContext } from '../../shared/hooks/useCurrentDate';
import { useForegroundEffect } from '../../shared/hooks/useForegroundEffect';

const MIDNIGHT = { hour: 0, minute: 0 };

export function CurrentDateProvider({ children }: { children: ReactNode }): ReactNode {
  const context = useAppContext();
  const { clock } = context;
  const [checkedTime, setCheckedTime] = useState(clock.getCurrentTime);
  useForegroundEffect(() => setCheckedTime(clock.getCurrentTime()));

  useEffect(() => {
    const tomorrow = addCalendarDays(getLocalDate(checkedTime, clock), 1);
    const delay = getInstantAt(tomorrow, MIDNIGHT, clock) - clock.getCurrentTime();
    const timer = setTimeout(() => {
      setCheckedTime(clock.getCurrentTime());
      publishChange(context);
    }, delay);
    return () => clearTimeout(timer);
  }, [checkedTime, clock, context]);

  return (
    <CurrentDateContext value={getLocalDate(checkedTime, clock)}>{children}</CurrentDateContext>
  );
}
