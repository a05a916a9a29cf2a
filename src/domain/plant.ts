import type { Timestamp } from './localTime';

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
