import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** An IANA name, such as `Europe/Berlin`. */
  setTimeZone: (timeZone: string) => void;
}

function createOffsetFormat(timeZone: string) {
  return new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
}

/** Reads Jest's fake time, so `jest.setSystemTime` and `jest.advanceTimersByTime` move it. */
export function createFakeClock(timeZone: string): FakeClock {
  let offsetFormat = createOffsetFormat(timeZone);
  return {
    setTimeZone(newTimeZone) {
      offsetFormat = createOffsetFormat(newTimeZone);
    },
    getCurrentTime: () => Date.now(),
    getUtcOffsetMinutes(epochMilliseconds) {
      const [, sign, hours = 0, minutes = 0] =
        /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(epochMilliseconds)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
  };
}
