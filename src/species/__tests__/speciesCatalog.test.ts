import { findSpecies, findSpeciesById, findSpeciesByName } from '../speciesCatalog';

describe('findSpeciesById', () => {
  it('returns the entry with its everyday name first', () => {
    const entry = findSpeciesById(1001);

    expect(entry?.scientificName).toBe('Epipremnum aureum');
    expect(entry?.commonNames[0]).toBe('Pothos');
  });

  it('returns null for an unassigned id', () => {
    expect(findSpeciesById(999_999)).toBeNull();
  });
});

describe('findSpecies', () => {
  it('prefers speciesKey to the text', () => {
    expect(findSpecies({ species: 'Basil', speciesKey: 1001 })?.id).toBe(1001);
  });

  it('resolves free text by name', () => {
    expect(findSpecies({ species: 'golden pothos', speciesKey: null })?.id).toBe(1001);
  });
});

describe('findSpeciesByName', () => {
  it.each([
    ['a scientific name', 'Epipremnum aureum', 'Epipremnum aureum'],
    ['a common name', 'Golden pothos', 'Epipremnum aureum'],
    ['a former name', 'Rosmarinus officinalis', 'Salvia rosmarinus'],
    ['other case, accents and spaces', '  KALANCHOË ', 'Kalanchoe'],
    ['straight quotes', "Ficus elastica 'Tineke'", 'Ficus elastica ‘Tineke’'],
    ['a missing hyphen', 'fiddle leaf fig', 'Ficus lyrata'],
    ['x as the hybrid sign', 'x Pachyveria Glauca', '× Pachyveria ‘Glauca’'],
  ])('resolves %s', (_, text, expectedName) => {
    expect(findSpeciesByName(text)?.scientificName).toBe(expectedName);
  });

  it('resolves a shared name to the plant whose everyday name it is', () => {
    expect(findSpeciesByName('friendship plant')?.scientificName).toBe('Pilea involucrata');
  });

  it('prefers a popular species to the genus of the same name', () => {
    expect(findSpeciesByName('monstera')?.scientificName).toBe('Monstera deliciosa');
  });

  it('uses the scientific name as the everyday name of a plant with no other', () => {
    expect(findSpeciesByName('hoya linearis')?.commonNames).toEqual(['Hoya linearis']);
  });

  it.each(['', '  ', 'poth', 'Grandma’s pothos', 'ポトス'])('returns null for "%s"', (text) => {
    expect(findSpeciesByName(text)).toBeNull();
  });
});
