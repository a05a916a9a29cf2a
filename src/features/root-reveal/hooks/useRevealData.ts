import type { UseQueryResult } from '@tanstack/react-query';
import type { SqlExecutor } from '../../../database/SqlExecutor';
import { findCreditedMethod } from '../../../database/statisticsQueries';
import type { CalendarDate } from '../../../domain/calendarDate';
import { calculateDaysToRoot, type Method, type Propagation } from '../../../domain/propagation';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { type PhotoHistory, readPhotoHistory } from '../../../shared/photos/usePhotoHistory';

export interface Rooting {
  species: string;
  /** The medium that the roots grew in, which is not the current one after a move. */
  method: Method;
  startDate: CalendarDate;
  rootDate: CalendarDate;
  daysToRoot: number;
}

export interface RevealData extends PhotoHistory {
  /** Null while the propagation has no root date. */
  rooting: Rooting | null;
}

async function readRooting(
  executor: SqlExecutor,
  propagation: Propagation,
): Promise<Rooting | null> {
  const { id, species, startDate, rootDate } = propagation;
  const daysToRoot = calculateDaysToRoot(propagation);
  if (rootDate === null || daysToRoot === null) {
    return null;
  }
  const method = await findCreditedMethod(executor, id);
  return method && { species, method, startDate, rootDate, daysToRoot };
}

/** The data is null when the propagation has been deleted. */
export function useRevealData(propagationId: string): UseQueryResult<RevealData | null> {
  return useDatabaseQuery(['rootReveal', propagationId], async ({ database }) => {
    const history = await readPhotoHistory(database, propagationId);
    return history && { ...history, rooting: await readRooting(database, history.propagation) };
  });
}
