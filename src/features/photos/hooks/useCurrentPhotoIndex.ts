import { useState } from 'react';
import type { Photo } from '../../../domain/photo';

/** Follows the current photo when a new date reorders `photos`, and its index when it is deleted. */
export function useCurrentPhotoIndex(
  photos: readonly Photo[],
  initialPhotoId: string,
): [currentIndex: number, selectIndex: (index: number) => void] {
  const [selectedId, setSelectedId] = useState<string | undefined>(initialPhotoId);
  const foundIndex = photos.findIndex(({ id }) => id === selectedId);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(foundIndex, 0));

  function selectIndex(index: number): void {
    setSelectedId(photos[index]?.id);
    setSelectedIndex(index);
  }

  return [foundIndex === -1 ? Math.min(selectedIndex, photos.length - 1) : foundIndex, selectIndex];
}
