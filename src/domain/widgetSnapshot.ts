import type { CalendarDate } from './calendarDate';

export interface DueCount {
  date: CalendarDate;
  count: number;
}

/** The JSON file that the Swift and Kotlin widgets read. */
export interface WidgetSnapshot {
  schemaVersion: 1;
  isPremium: boolean;
  /** These three describe the earliest due propagation, and are null when there is none. */
  propagationId: string | null;
  nickname: string | null;
  nextWaterDue: CalendarDate | null;
  /** As of the day of writing. */
  overdue: boolean;
  /** The number due or overdue on the day of writing. */
  count: number;
  /** In date order, so that a widget can derive `overdue` and `count` on any later day. */
  dueCounts: DueCount[];
}

/** Holds nothing about the user's propagations. */
export const FREE_WIDGET_SNAPSHOT: WidgetSnapshot = {
  schemaVersion: 1,
  isPremium: false,
  propagationId: null,
  nickname: null,
  nextWaterDue: null,
  overdue: false,
  count: 0,
  dueCounts: [],
};

export function buildPremiumWidgetSnapshot(
  earliestDue: { id: string; nickname: string; nextWaterDue: CalendarDate } | null,
  dueCounts: DueCount[],
  today: CalendarDate,
): WidgetSnapshot {
  return {
    schemaVersion: 1,
    isPremium: true,
    propagationId: earliestDue?.id ?? null,
    nickname: earliestDue?.nickname ?? null,
    nextWaterDue: earliestDue?.nextWaterDue ?? null,
    overdue: earliestDue !== null && earliestDue.nextWaterDue < today,
    count: dueCounts.filter(({ date }) => date <= today).reduce((sum, { count }) => sum + count, 0),
    dueCounts,
  };
}
