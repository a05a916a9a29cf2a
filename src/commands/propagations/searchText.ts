import type { Propagation } from '../../domain/propagation';
import { normalizeText } from '../../domain/text';
import { findSpeciesById, findSpeciesByName, listSpeciesNames } from '../../species/speciesCatalog';

function listCatalogNames({ species, speciesKey }: Propagation): string[] {
  const entry = speciesKey === null ? findSpeciesByName(species) : findSpeciesById(speciesKey);
  return entry ? listSpeciesNames(entry) : [];
}

export function buildPropagationSearchText(propagation: Propagation): string {
  const { jarNumber, nickname, species, location, notes } = propagation;
  return normalizeText(
    [`#${jarNumber}`, nickname, species, ...listCatalogNames(propagation), location, notes].join(
      ' ',
    ),
  );
}
