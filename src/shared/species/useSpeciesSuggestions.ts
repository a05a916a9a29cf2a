import { listUsedSpecies } from '../../database/speciesQueries';
import { countCodePoints } from '../../domain/text';
import { searchSpecies } from '../../species/searchSpecies';
import { prepareSpeciesIndex } from '../../species/speciesIndex';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { buildSuggestions, type Suggestion } from './buildSuggestions';

const MIN_QUERY_LENGTH = 3;
const DEBOUNCE_MILLISECONDS = 300;

function isSearchable(query: string): boolean {
  return countCodePoints(query) >= MIN_QUERY_LENGTH;
}

/** Returns no suggestions for short text, and none after an error: free text is always valid. */
export function useSpeciesSuggestions(text: string): Suggestion[] {
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MILLISECONDS);
  const { data: suggestions = [] } = useDatabaseQuery(
    ['speciesSuggestions', debouncedQuery],
    async ({ database }) => {
      if (!isSearchable(debouncedQuery)) {
        return [];
      }
      const [usedSpecies] = await Promise.all([listUsedSpecies(database), prepareSpeciesIndex()]);
      return buildSuggestions(debouncedQuery, searchSpecies(debouncedQuery), usedSpecies);
    },
    { keepsPreviousData: true },
  );
  return isSearchable(query) ? suggestions : [];
}
