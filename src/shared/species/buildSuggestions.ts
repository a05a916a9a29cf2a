import type { SpeciesIdentity } from '../../domain/species';
import { containsEveryWord, normalizeText } from '../../domain/text';
import type { SpeciesMatch } from '../../species/searchSpecies';
import { findSpecies, findSpeciesByName } from '../../species/speciesCatalog';

/** About as many rows as fit between the field and the keyboard on a typical phone. */
const MAX_SUGGESTION_COUNT = 5;
const MAX_USED_SUGGESTION_COUNT = 3;

export interface Suggestion extends SpeciesIdentity {
  /** Null when the plant is known only by `species`. */
  commonName: string | null;
  /** The name that matched the query, when it is neither `commonName` nor `species`. */
  otherName: string | null;
  isGenus: boolean;
  isUsedBefore: boolean;
}

function createListSuggestion(match: SpeciesMatch, isUsedBefore: boolean): Suggestion {
  const { id, scientificName, commonNames, matchedName } = match;
  const [commonName] = commonNames;
  return {
    species: scientificName,
    speciesKey: id,
    commonName: commonName === scientificName ? null : commonName,
    otherName: [commonName, scientificName].includes(matchedName) ? null : matchedName,
    isGenus: !scientificName.includes(' '),
    isUsedBefore,
  };
}

function createFreeTextSuggestion({ species }: SpeciesIdentity): Suggestion {
  return {
    species,
    speciesKey: null,
    commonName: null,
    otherName: null,
    isGenus: false,
    isUsedBefore: true,
  };
}

function removeDuplicates(suggestions: Suggestion[]): Suggestion[] {
  const firstByKey = new Map<string, Suggestion>();
  for (const suggestion of suggestions) {
    const key = normalizeText(suggestion.species);
    firstByKey.set(key, firstByKey.get(key) ?? suggestion);
  }
  return [...firstByKey.values()];
}

/** Orders the entry that `query` names exactly, then the user's own species, then the rest. */
export function buildSuggestions(
  query: string,
  matches: readonly SpeciesMatch[],
  usedSpecies: readonly SpeciesIdentity[],
): Suggestion[] {
  const usedKeys = new Set(usedSpecies.map((used) => findSpecies(used)?.id));
  const listSuggestions = matches.map((match) =>
    createListSuggestion(match, usedKeys.has(match.id)),
  );
  const normalizedQuery = normalizeText(query);
  const freeTextSuggestions = usedSpecies
    .filter(({ species }) => containsEveryWord(normalizeText(species), normalizedQuery))
    .filter((used) => findSpecies(used) === null)
    .map(createFreeTextSuggestion);
  const usedSuggestions = removeDuplicates([
    ...listSuggestions.filter(({ isUsedBefore }) => isUsedBefore),
    ...freeTextSuggestions,
  ]);
  const exactKey = findSpeciesByName(query)?.id;

  return removeDuplicates([
    ...listSuggestions.filter(({ speciesKey }) => speciesKey === exactKey),
    ...usedSuggestions.slice(0, MAX_USED_SUGGESTION_COUNT),
    ...listSuggestions,
  ]).slice(0, MAX_SUGGESTION_COUNT);
}
