import type { ReactNode } from 'react';
import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import { t } from '../../i18n/i18n';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { Badge, type BadgeTone } from '../ui/Badge';

interface WaterDueDescription {
  label: string;
  /** Null while the change is still ahead. */
  urgentTone: BadgeTone | null;
}

export function describeWaterDue(
  nextWaterDue: CalendarDate,
  today: CalendarDate,
): WaterDueDescription {
  const daysUntilDue = countDaysBetween(today, nextWaterDue);
  if (daysUntilDue < 0) {
    return { label: t('propagation.overdue', { count: -daysUntilDue }), urgentTone: 'overdue' };
  }
  if (daysUntilDue === 0) {
    return { label: t('propagation.dueToday'), urgentTone: 'dueToday' };
  }
  return { label: t('propagation.dueIn', { count: daysUntilDue }), urgentTone: null };
}

interface WaterDueBadgeProps {
  nextWaterDue: CalendarDate;
  upcomingTone?: BadgeTone;
}

export function WaterDueBadge({
  nextWaterDue,
  upcomingTone = 'neutral',
}: WaterDueBadgeProps): ReactNode {
  const { label, urgentTone } = describeWaterDue(nextWaterDue, useCurrentDate());
  return <Badge icon="water" label={label} tone={urgentTone ?? upcomingTone} />;
}
