import SearchableMap from 'minisearch/SearchableMap';
import { listSpecies, listSpeciesNames, type SpeciesEntry } from './speciesCatalog';
import { tokenizeName } from './tokenizeName';

export interface IndexedEntry {
  entry: SpeciesEntry;
  names: { name: string; words: string[] }[];
}

const ENTRIES_PER_CHUNK = 50;

const entriesByWord = new SearchableMap<IndexedEntry[]>();
let indexedCount = 0;

function indexNextEntries(count: number): void {
  for (const entry of listSpecies().slice(indexedCount, indexedCount + count)) {
    const names = listSpeciesNames(entry).map((name) => ({ name, words: tokenizeName(name) }));
    const indexedEntry = { entry, names };
    for (const word of new Set(names.flatMap(({ words }) => words))) {
      entriesByWord.fetch(word, () => []).push(indexedEntry);
    }
    indexedCount += 1;
  }
}

/** Builds the index in chunks, yielding between them so that typing stays responsive. */
export async function prepareSpeciesIndex(): Promise<void> {
  while (indexedCount < listSpecies().length) {
    indexNextEntries(ENTRIES_PER_CHUNK);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** Returns the complete index, first building whatever `prepareSpeciesIndex` has not. */
export function getSpeciesIndex(): SearchableMap<IndexedEntry[]> {
  indexNextEntries(Infinity);
  return entriesByWord;
}
