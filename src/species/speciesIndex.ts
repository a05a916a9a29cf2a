import SearchableMap from 'minisearch/SearchableMap';
import { listSpecies, listSpeciesNames, type SpeciesEntry } from './speciesCatalog';
import { tokenizeName } from './tokenizeName';

export interface IndexedName {
  name: string;
  words: readonly string[];
}

export interface IndexedEntry {
  entry: SpeciesEntry;
  /** The index of `entry` in `listSpecies()`. */
  listIndex: number;
  names: readonly IndexedName[];
  /** The distinct words of all `names`. */
  words: readonly string[];
}

/** Maps each word to the entries that have it in a name. */
export type SpeciesIndex = SearchableMap<IndexedEntry[]>;

/** Small enough for an interpreter to index within one frame. */
const ENTRIES_PER_CHUNK = 50;

const index: SpeciesIndex = new SearchableMap();
let indexedCount = 0;

function indexNextEntries(count: number): void {
  for (const entry of listSpecies().slice(indexedCount, indexedCount + count)) {
    const names = listSpeciesNames(entry).map((name) => ({ name, words: tokenizeName(name) }));
    const words = [...new Set(names.flatMap((name) => name.words))];
    const indexedEntry = { entry, listIndex: indexedCount, names, words };
    for (const word of words) {
      index.fetch(word, () => []).push(indexedEntry);
    }
    indexedCount += 1;
  }
}

/** Builds the index in chunks, yielding between them so that typing stays responsive. */
export async function prepareSpeciesIndex(): Promise<void> {
  while (indexedCount < listSpecies().length) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    indexNextEntries(ENTRIES_PER_CHUNK);
  }
}

/** Returns the complete index, first building whatever `prepareSpeciesIndex` has not. */
export function getSpeciesIndex(): SpeciesIndex {
  indexNextEntries(Infinity);
  return index;
}
