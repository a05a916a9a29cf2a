import type { TimeZone } from '../domain/localTime';

/** The only source of the current time and the UTC offset. */
export interface Clock extends TimeZone {
  /** Epoch milliseconds. */
  getCurrentTime: () => number;
}
