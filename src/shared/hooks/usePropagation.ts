import type { UseQueryResult } from '@tanstack/react-query';
import { findPropagation } from '../../database/propagationRepository';
import type { Propagation } from '../../domain/propagation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when the propagation has been deleted. */
export function usePropagation(propagationId: string): UseQueryResult<Propagation | null> {
  return useDatabaseQuery(['propagation', propagationId], ({ database }) =>
    findPropagation(database, propagationId),
  );
}
