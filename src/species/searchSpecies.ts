import type { SpeciesEntry } from './speciesCatalog';
import { getSpeciesIndex } from './speciesIndex';
import { tokenizeName } from './tokenizeName';

export interface SpeciesMatch extends SpeciesEntry {
  /** The name of the entry that is closest to the query. */
  matchedName: string;
}

/** Returns the entries with a name in which every word of `query` starts a word. */
export function searchSpecies(query: string): SpeciesMatch[] {
  const queryWords = tokenizeName(query);
  if (queryWords[0] === undefined) {
    return [];
  }
  const candidates = new Set([...getSpeciesIndex().atPrefix(queryWords[0]).values()].flat());
  return [...candidates].flatMap(({ entry, names }) => {
    const match = names.find(({ words }) =>
      queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord))),
    );
    return match ? [{ ...entry, matchedName: match.name }] : [];
  });
}
