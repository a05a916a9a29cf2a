import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countCodePoints, TEXT_LIMITS } from '../../domain/text';
import { POPULAR_SPECIES } from '../popularSpecies';
import { findSpeciesById, listSpecies, listSpeciesNames } from '../speciesCatalog';

const entries = listSpecies();
const scientificNames = entries.map(({ scientificName }) => scientificName);

/** Every id ever assigned, with the scientific name that it had then. Lines are only added. */
const assignedIds = readFileSync(join(__dirname, 'assignedIds.tsv'), 'utf8')
  .trimEnd()
  .split('\n')
  .map((line) => {
    const [id, name = ''] = line.split('\t');
    return { id: Number(id), name };
  });

function findDuplicates<Value>(values: readonly Value[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('has at least 1,500 entries', () => {
  expect(entries.length).toBeGreaterThanOrEqual(1500);
});

it('has unique ids', () => {
  expect(findDuplicates(entries.map(({ id }) => id))).toEqual([]);
});

it('keeps every assigned id on the same plant', () => {
  const changedIds = assignedIds.filter(({ id, name }) => {
    const entry = findSpeciesById(id);
    return entry === null || !listSpeciesNames(entry).includes(name);
  });

  expect(changedIds).toEqual([]);
});

it('records every id in assignedIds.tsv', () => {
  const recordedIds = new Set(assignedIds.map(({ id }) => id));

  expect(entries.filter(({ id }) => !recordedIds.has(id))).toEqual([]);
});

it('has unique scientific names', () => {
  expect(findDuplicates(scientificNames)).toEqual([]);
});

it('has unique everyday names, apart from the species that is called by its genus', () => {
  expect(findDuplicates(entries.map(({ commonNames }) => commonNames[0]))).toEqual(['Monstera']);
});

it('uses no former name twice or as a scientific name', () => {
  const formerNames = entries.flatMap((entry) => entry.formerNames);

  expect(findDuplicates([...scientificNames, ...formerNames])).toEqual([]);
});

it('writes scientific names as genus, epithet, rank and quoted cultivar', () => {
  const pattern = /^(× )?[A-Z][a-z]+( (× )?[a-z-]+)?( (var|subsp)\. [a-z]+)?( ‘[A-Z].*’)?$/;

  expect(scientificNames.filter((name) => !pattern.test(name))).toEqual([]);
});

it('starts every name with a capital or the hybrid sign, as findSpeciesByName requires', () => {
  expect(entries.flatMap(listSpeciesNames).filter((name) => !/^[A-Z×]/.test(name))).toEqual([]);
});

it('has no name too long for a nickname', () => {
  const names = entries.flatMap(listSpeciesNames);

  expect(names.filter((name) => countCodePoints(name) > TEXT_LIMITS.name)).toEqual([]);
});

it('has an entry for every popular species', () => {
  expect([...POPULAR_SPECIES].filter((name) => !scientificNames.includes(name))).toEqual([]);
});
