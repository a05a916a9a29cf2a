import { useRoute } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { listPropagationPhotos } from '../../database/photoRepository';
import { findPropagation } from '../../database/propagationRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { Photo } from '../../domain/photo';
import type { Propagation } from '../../domain/propagation';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export interface PhotoHistory {
  propagation: Propagation;
  /** Oldest first, so that time runs from left to right. */
  photos: Photo[];
}

/** Returns null when the propagation has been deleted. */
export async function readPhotoHistory(
  executor: SqlExecutor,
  propagationId: string,
): Promise<PhotoHistory | null> {
  const propagation = await findPropagation(executor, propagationId);
  const photos = await listPropagationPhotos(executor, propagationId);
  return propagation && { propagation, photos: photos.toReversed() };
}

export function usePhotoHistory(propagationId: string): UseQueryResult<PhotoHistory | null> {
  // With the route key, a screen never starts from an earlier screen's list, which can lack a photo.
  const routeKey = useRoute().key;
  return useDatabaseQuery(['photoHistory', propagationId, routeKey], ({ database }) =>
    readPhotoHistory(database, propagationId),
  );
}
