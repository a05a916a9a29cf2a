import type { Timestamp } from './localTime';

const SORT_KEY_DIGIT_COUNT = 10;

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

function getSortKey({ searchText }: PlantSummary): string {
  return searchText.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function compareCodeUnits(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Ignores case and accents, and puts "Basil 4" before "Basil 39". */
export function sortPlantsByName(plants: readonly PlantSummary[]): PlantSummary[] {
  // On Hermes, Intl.Collator would make a native call for each comparison.
  return plants
    .map((plant) => ({ plant, sortKey: getSortKey(plant) }))
    .sort((first, second) => compareCodeUnits(first.sortKey, second.sortKey))
    .map(({ plant }) => plant);
}
