import type { SqlExecutor } from '../../database/SqlExecutor';
import { listSpeciesMethodTotals } from '../../database/statisticsQueries';
import type { SpeciesIdentity } from '../../domain/species';
import type { MethodTotals } from '../../domain/statistics';
import { normalizeText } from '../../domain/text';
import { findSpeciesById, findSpeciesByName, listSpeciesNames } from '../../species/speciesCatalog';

/** Free text joins the group of a list entry when, normalized, it equals one of the entry's names. */
export function resolveGroupSpeciesKey({ species, speciesKey }: SpeciesIdentity): number | null {
  if (speciesKey !== null) {
    return speciesKey;
  }
  const entry = findSpeciesByName(species);
  const normalizedSpecies = normalizeText(species);
  // findSpeciesByName also ignores punctuation, which the normalizedSpecies column keeps.
  return entry && listSpeciesNames(entry).some((name) => normalizeText(name) === normalizedSpecies)
    ? entry.id
    : null;
}

/** Leaves out a name that two entries share and that resolves to the other one. */
function listNamesResolvingTo(speciesKey: number): string[] {
  const entry = findSpeciesById(speciesKey);
  const names = entry ? listSpeciesNames(entry) : [];
  return names.filter((name) => findSpeciesByName(name)?.id === speciesKey);
}

/** Covers the same propagations as that species' group in `groupBySpecies`. */
export function readSpeciesMethodTotals(
  executor: SqlExecutor,
  identity: SpeciesIdentity,
): Promise<MethodTotals[]> {
  const speciesKey = resolveGroupSpeciesKey(identity);
  const names = speciesKey === null ? [identity.species] : listNamesResolvingTo(speciesKey);
  return listSpeciesMethodTotals(executor, {
    speciesKey,
    normalizedNames: names.map(normalizeText),
  });
}
