import fc from 'fast-check';
import { searchSpecies } from '../searchSpecies';
import { findSpeciesByName, listSpecies, listSpeciesNames } from '../speciesCatalog';

function searchNames(query: string) {
  return searchSpecies(query).map(({ scientificName }) => scientificName);
}

describe('matching', () => {
  it.each([
    ['an accent', 'kalanchoë', 'Kalanchoe'],
    ['capitals and outer spaces', ' POTHOS ', 'Epipremnum aureum'],
    ['a straight apostrophe', "devil's ivy", 'Epipremnum aureum'],
    ['no apostrophe or hyphens', 'mother in laws tongue', 'Dracaena trifasciata'],
    ['an ampersand', 'pearls & jade', 'Epipremnum aureum ‘Pearls and Jade’'],
    ['a former name', 'senecio rowleyanus', 'Curio rowleyanus'],
    ['hobby shorthand', 'ppp', 'Philodendron erubescens ‘Pink Princess’'],
    ['a two-letter name', 'zz', 'Zamioculcas zamiifolia'],
    ['unfinished words', 'philo glori', 'Philodendron gloriosum'],
    ['an abbreviated genus', 'F. elastica', 'Ficus elastica'],
    ['another word order', 'pothos neon', 'Epipremnum aureum ‘Neon’'],
    ['words of two names', 'scindapsus satin pothos', 'Scindapsus pictus'],
    ['a missing letter', 'monstra', 'Monstera deliciosa'],
    ['swapped letters', 'mnit', 'Mentha'],
    ['two typos in a word', 'bouganvilla', 'Bougainvillea'],
    ['a typo that is another plant', 'peach lily', 'Spathiphyllum'],
    ['a plural', 'strawberries', 'Fragaria × ananassa'],
    ['a singular', 'string of pearl', 'Curio rowleyanus'],
    ['joined words', 'marblequeen', 'Epipremnum aureum ‘Marble Queen’'],
    ['a split word', 'philodendron heart leaf', 'Philodendron hederaceum'],
    ['an added generic word', 'avocado tree', 'Persea americana'],
    ['an unlisted variegated form', 'variegated string of turtles', 'Peperomia prostrata'],
    ['an unlisted cultivar', 'dahlia thomas edison', 'Dahlia'],
  ])('finds the plant despite %s: "%s"', (_, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each(['', '   ', '???', '🌱🌱🌱', 'xyzzy', 'qwerty plant'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchSpecies(query)).toEqual([]);
    },
  );

  it('returns each entry at most once for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 200 }), (query) => {
        const names = searchNames(query);
        expect(new Set(names).size).toBe(names.length);
      }),
      { seed: 1 },
    );
  });
});

describe('ranking', () => {
  it('ranks first the entry that findSpeciesByName resolves, for every name', () => {
    const mismatchedNames = listSpecies()
      .flatMap(listSpeciesNames)
      .filter((name) => searchSpecies(name)[0]?.id !== findSpeciesByName(name)?.id);

    expect(mismatchedNames).toEqual([]);
  });

  it('lists every plant that shares a name', () => {
    expect(searchNames('money plant').slice(0, 4)).toEqual([
      'Epipremnum aureum',
      'Pilea peperomioides',
      'Crassula ovata',
      'Lunaria annua',
    ]);
  });

  it('ranks a popular plant above another with the same prefix', () => {
    expect(searchNames('pot').slice(0, 2)).toEqual(['Epipremnum aureum', 'Solanum tuberosum']);
  });

  it('ranks a species above its cultivars', () => {
    expect(searchNames('caperata')[0]).toBe('Peperomia caperata');
  });

  it('ranks a whole phrase above a popular name that differs in a generic word', () => {
    expect(searchNames('umbrela tree')[0]).toBe('Heptapleurum actinophyllum');
  });

  it('hides typo matches when a word matches exactly', () => {
    expect(searchNames('peace')).not.toContain('Prunus persica');
  });
});

describe('matchedName', () => {
  it('is the other name that the query resembles', () => {
    expect(searchSpecies('devils iv')[0]?.matchedName).toBe('Devil’s ivy');
  });

  it('is the everyday name when that matches as well as another', () => {
    const satinPothos = searchSpecies('pothos').find(
      ({ scientificName }) => scientificName === 'Scindapsus pictus',
    );

    expect(satinPothos?.matchedName).toBe('Satin pothos');
  });
});
