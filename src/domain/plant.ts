import type { Timestamp } from './localTime';
import { normalizeText } from './text';

export interface Plant {
  id: string;
  name: string;
  species: string | null;
  speciesKey: number | null;
  photoId: string | null;
  /** The propagation that was promoted to this plant. */
  originPropagationId: string | null;
  createdAt: Timestamp;
}

/** A plant with what its card shows. */
export interface PlantSummary extends Plant {
  /** The `localUri` of its photo. */
  photoUri: string | null;
  cuttingCount: number;
  /** Its name and species, normalized. */
  searchText: string;
}

/** Keeps the plants whose name or species contains every word of `query`. */
export function filterPlants(plants: readonly PlantSummary[], query: string): PlantSummary[] {
  const words = normalizeText(query).split(' ');
  return plants.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
