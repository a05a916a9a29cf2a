import type { PlantSummary } from '../../domain/plant';
import { normalizeText } from '../../domain/text';
import { findSpeciesById, listSpeciesNames } from '../../species/speciesCatalog';

function getCatalogText({ speciesKey }: PlantSummary): string {
  const entry = speciesKey === null ? null : findSpeciesById(speciesKey);
  return entry ? normalizeText(listSpeciesNames(entry).join(' ')) : '';
}

/** Keeps the plants that have every word of `query` in their name or a name of their species. */
export function filterPlants(plants: readonly PlantSummary[], query: string): PlantSummary[] {
  const words = normalizeText(query).split(' ');
  return plants.filter((plant) =>
    words.every((word) => plant.searchText.includes(word) || getCatalogText(plant).includes(word)),
  );
}
