import { basename } from 'node:path';
import type { ExportedPhoto } from '../../../database/exportQueries';
import { buildPhotoEntries } from '../photoEntries';

function buildFileNames(...fieldSets: Partial<ExportedPhoto>[]) {
  const photo: ExportedPhoto = {
    localUri: 'photos/a.jpg',
    takenDate: '2027-03-10',
    ownerName: 'Basil',
    jarNumber: 42,
  };
  const photos = fieldSets.map((fields) => ({ ...photo, ...fields }));
  return buildPhotoEntries(photos, 'root').map((entry) => basename(entry.entryPath));
}

it('numbers photos that share a propagation and a date', () => {
  expect(buildFileNames({}, {})).toEqual([
    '0042 Basil 2027-03-10 001.jpg',
    '0042 Basil 2027-03-10 002.jpg',
  ]);
});

it.each([
  ['Zoë, "top" 🌱', 'Zoë top'],
  ['Gran’s pothos', 'Grans pothos'],
  ['../1/2 node: a\\b?', '1 2 node a b'],
  ['モンステラ', 'モンステラ'],
  ['तुलसी', 'तुलसी'],
  ['🌱❤️', 'Photo'],
])('writes the nickname %s as %s', (ownerName, expected) => {
  expect(buildFileNames({ ownerName })).toEqual([`0042 ${expected} 2027-03-10 001.jpg`]);
});

it('keeps plants apart whose names differ only in case', () => {
  expect(
    buildFileNames(
      { jarNumber: null, ownerName: 'Monty' },
      { jarNumber: null, ownerName: 'MONTY' },
    ),
  ).toEqual(['Monty 2027-03-10 001.jpg', 'MONTY 2027-03-10 002.jpg']);
});

it.each(['𠮷', '꽃', 'ệ'])(
  'keeps a nickname of 60 × %s within 255 bytes when decomposed',
  (character) => {
    const fileName = buildFileNames({
      ownerName: character.repeat(60),
      jarNumber: 1_000_000,
    }).join();

    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
  },
);
