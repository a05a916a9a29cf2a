import { searchSpecies } from '../../../species/searchSpecies';
import { buildSuggestions } from '../buildSuggestions';

function suggestSpecies(query: string, usedNames: string[]) {
  const usedSpecies = usedNames.map((species) => ({ species, speciesKey: null }));
  return buildSuggestions(query, searchSpecies(query), usedSpecies).map(({ species }) => species);
}

it('returns at most five suggestions', () => {
  expect(suggestSpecies('hoya', [])).toHaveLength(5);
});

it('ranks a used species above better matches', () => {
  expect(suggestSpecies('hoy', ['Hoya retusa'])[0]).toBe('Hoya retusa');
});

it('ranks the entry that the query names exactly above a used species', () => {
  expect(suggestSpecies('rose', ['Rosemary']).slice(0, 2)).toEqual(['Rosa', 'Salvia rosmarinus']);
});

it('offers used free text once, however it was capitalized', () => {
  const names = suggestSpecies('renees', ['Renée’s vine', 'renees VINE']);

  expect(names[0]).toBe('Renée’s vine');
  expect(names).not.toContain('renees VINE');
});

it('leaves room for list entries when many used species match', () => {
  const usedNames = ['Hoya A', 'Hoya B', 'Hoya C', 'Hoya D', 'Hoya E'];

  expect(suggestSpecies('hoy', usedNames).slice(0, 4)).toEqual([
    'Hoya A',
    'Hoya B',
    'Hoya C',
    'Hoya',
  ]);
});
