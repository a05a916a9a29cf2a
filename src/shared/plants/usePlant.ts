import type { UseQueryResult } from '@tanstack/react-query';
import { findPlantSummary } from '../../database/plantRepository';
import type { PlantSummary } from '../../domain/plant';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

/** The data is null when `plantId` is null or the plant has been deleted. */
export function usePlant(plantId: string | null): UseQueryResult<PlantSummary | null> {
  return useDatabaseQuery(['plantSummary', plantId], async ({ database }) =>
    plantId === null ? null : findPlantSummary(database, plantId),
  );
}
