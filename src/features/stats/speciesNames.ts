import type { SpeciesIdentity } from '../../domain/species';
import { normalizeText } from '../../domain/text';
import { findSpeciesById, listSpeciesNames } from '../../species/speciesCatalog';

interface SpeciesNames {
  name: string;
  /** Set when it differs from `name`. */
  scientificName?: string;
}

export function getSpeciesNames({ species, speciesKey }: SpeciesIdentity): SpeciesNames {
  const entry = speciesKey === null ? null : findSpeciesById(speciesKey);
  if (!entry) {
    return { name: species };
  }
  const [name] = entry.commonNames;
  return name === entry.scientificName ? { name } : { name, scientificName: entry.scientificName };
}

export function buildSpeciesSearchText({ species, speciesKey }: SpeciesIdentity): string {
  const entry = speciesKey === null ? null : findSpeciesById(speciesKey);
  return normalizeText(entry ? listSpeciesNames(entry).join(' ') : species);
}
