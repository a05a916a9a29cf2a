import { listSpacingVariants } from './listSpacingVariants';
import { type ScoredEntry, scoreEntries } from './scoreEntries';
import { findSpeciesByName, type SpeciesEntry } from './speciesCatalog';
import { getSpeciesIndex } from './speciesIndex';
import { tokenizeName } from './tokenizeName';

export interface SpeciesMatch extends SpeciesEntry {
  /** The name of the entry that is closest to the query. */
  matchedName: string;
}

/** These bound the cost of pasted text. */
const MAX_QUERY_LENGTH = 60;
const MAX_QUERY_WORD_COUNT = 6;

const MIN_QUERY_COVERAGE = 0.55;
/** As a share of the best query coverage. It hides typo matches once there is an exact one. */
const MIN_RELATIVE_QUERY_COVERAGE = 0.75;

/** A whole name within the query is enough, so that an unlisted cultivar finds its genus. */
function isPlausible({ bestName }: ScoredEntry): boolean {
  return bestName.queryCoverage >= MIN_QUERY_COVERAGE || bestName.nameCoverage === 1;
}

function compareEntries(first: ScoredEntry, second: ScoredEntry): number {
  return (
    second.bestName.score - first.bestName.score ||
    first.indexedEntry.listIndex - second.indexedEntry.listIndex
  );
}

function rankEntries(scoredEntries: ScoredEntry[], exactEntry: SpeciesEntry | null): ScoredEntry[] {
  const sortedEntries = scoredEntries.filter(isPlausible).sort(compareEntries);
  const minQueryCoverage =
    (sortedEntries[0]?.bestName.queryCoverage ?? 0) * MIN_RELATIVE_QUERY_COVERAGE;
  return [
    ...sortedEntries.filter(({ indexedEntry }) => indexedEntry.entry === exactEntry),
    ...sortedEntries.filter(({ bestName }) => bestName.queryCoverage >= minQueryCoverage),
  ];
}

/** Returns the entries that `query` may mean, best first. docs/species.md lists the rules. */
export function searchSpecies(query: string): SpeciesMatch[] {
  const index = getSpeciesIndex();
  const truncatedQuery = query.trim().slice(0, MAX_QUERY_LENGTH);
  const queryWords = tokenizeName(truncatedQuery).slice(0, MAX_QUERY_WORD_COUNT);
  const scoredEntries = [queryWords, ...listSpacingVariants(index, queryWords)].flatMap((words) =>
    scoreEntries(index, words),
  );
  const rankedEntries = rankEntries(scoredEntries, findSpeciesByName(query));

  const matchesById = new Map<number, SpeciesMatch>();
  for (const { indexedEntry, matchedName } of rankedEntries) {
    const { entry } = indexedEntry;
    if (!matchesById.has(entry.id)) {
      matchesById.set(entry.id, { ...entry, matchedName });
    }
  }
  return [...matchesById.values()];
}
