import type { SpeciesIdentity } from './species';
import { countOutcomes, sumTotals, type Totals } from './statistics';
import { normalizeText } from './text';

export interface SpeciesTotals extends SpeciesIdentity, Totals {}

/**
 * Merges the rows that resolve to one key, or else have the same normalized text. The species with
 * the most outcomes comes first.
 */
export function groupBySpecies(
  rows: readonly SpeciesTotals[],
  resolveSpeciesKey: (identity: SpeciesIdentity) => number | null,
): SpeciesTotals[] {
  const groups = new Map<number | string, SpeciesTotals>();
  for (const row of rows) {
    const speciesKey = resolveSpeciesKey(row);
    const groupKey = speciesKey ?? normalizeText(row.species);
    const group = groups.get(groupKey);
    groups.set(groupKey, group ? { ...group, ...sumTotals([group, row]) } : { ...row, speciesKey });
  }
  return [...groups.values()].sort(
    (first, second) =>
      countOutcomes(second) - countOutcomes(first) ||
      second.propagationCount - first.propagationCount,
  );
}
