import type { UseQueryResult } from '@tanstack/react-query';
import { useCurrentDate } from '../../../shared/hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { readStatistics, type Statistics } from '../readStatistics';

export function useStatistics(): UseQueryResult<Statistics> {
  // The date is in the key because the monthly chart ends with the current month.
  return useDatabaseQuery(['statistics', useCurrentDate()], readStatistics);
}
