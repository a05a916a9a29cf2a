import type { UseQueryResult } from '@tanstack/react-query';
import { readIsPremium } from '../../commands/premium/entitlement';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useIsPremium(): UseQueryResult<boolean> {
  return useDatabaseQuery(['isPremium'], ({ database, clock }) => readIsPremium(database, clock));
}
