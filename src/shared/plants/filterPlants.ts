import type { PlantSummary } from '../../domain/plant';
import { containsEveryWord, normalizeText } from '../../domain/text';
import { listSearchableNames } from '../../species/speciesCatalog';

function getSearchableText({ name, species, speciesKey }: PlantSummary): string {
  const speciesNames = species === null ? [] : listSearchableNames({ species, speciesKey });
  return normalizeText([name, ...speciesNames].join(' '));
}

/** Keeps the plants that have every word of `query` in their name or a name of their species. */
export function filterPlants(
  plants: readonly PlantSummary[],
  query: string,
): readonly PlantSummary[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return plants;
  }
  return plants.filter((plant) => containsEveryWord(getSearchableText(plant), normalizedQuery));
}
