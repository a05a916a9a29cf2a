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
