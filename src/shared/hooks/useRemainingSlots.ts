import type { UseQueryResult } from '@tanstack/react-query';
import { readRemainingSlots } from '../../commands/premium/entitlement';
import { useDatabaseQuery } from './useDatabaseQuery';

/** How many more propagations the user may add: `Infinity` with premium. */
export function useRemainingSlots(): UseQueryResult<number> {
  return useDatabaseQuery(['remainingSlots'], ({ database, clock }) =>
    readRemainingSlots(database, clock),
  );
}
