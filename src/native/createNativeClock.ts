import { requireNativeModule } from 'expo';
import type { Clock } from '../services/Clock';

/** Implemented in modules/time-zone. */
interface TimeZoneModule {
  getUtcOffsetMinutes: (epochMilliseconds: number) => number;
}

/** Hermes's `Date` keeps the previous time zone until the process restarts, so the OS is asked. */
export function createNativeClock(): Clock {
  const timeZone = requireNativeModule<TimeZoneModule>('TimeZone');
  return {
    getCurrentTime: () => Date.now(),
    getUtcOffsetMinutes: (epochMilliseconds) => timeZone.getUtcOffsetMinutes(epochMilliseconds),
  };
}
