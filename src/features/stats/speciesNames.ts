import type { SpeciesIdentity } from '../../domain/species';
import { normalizeText } from '../../domain/text';
import { findSpeciesById, listSearchableNames } from '../../species/speciesCatalog';

interface SpeciesNames {
  name: string;
  /** Set when it differs from `name`. */
  scientificName?: string;
}

export function getSpeciesNames({ species, speciesKey }: SpeciesIdentity): SpeciesNames {
  const entry = findSpeciesById(speciesKey);
  if (!entry) {
    return { name: species };
  }
  const [name] = entry.commonNames;
  return name === entry.scientificName ? { name } : { name, scientificName: entry.scientificName };
}

export function buildSpeciesSearchText(identity: SpeciesIdentity): string {
  return normalizeText(listSearchableNames(identity).join(' '));
}
