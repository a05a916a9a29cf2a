import { useState } from 'react';
import type { Photo } from '../../domain/photo';

export interface PhotoPair {
  before: Photo;
  after: Photo;
  /** Takes two different photos in either order. */
  selectPhotos: (first: Photo, second: Photo) => void;
}

/** Starts with the first and last of `photos`, which is oldest first. Null with fewer than two. */
export function usePhotoPair(photos: readonly Photo[]): PhotoPair | null {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedPhotos = photos.filter(({ id }) => selectedIds.includes(id));
  const [before, ...laterPhotos] = selectedPhotos.length === 2 ? selectedPhotos : photos;
  const after = laterPhotos.at(-1);
  if (!before || !after) {
    return null;
  }
  return { before, after, selectPhotos: (first, second) => setSelectedIds([first.id, second.id]) };
}
