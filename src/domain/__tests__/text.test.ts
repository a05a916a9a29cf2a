import {
  containsEveryWord,
  convertToSingleLine,
  countCodePoints,
  normalizeText,
  trimText,
  truncateText,
} from '../text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a🌱')).toBe(2);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('🌱🌱🌱', 2)).toBe('🌱🌱');
});

it('removes U+0000 when trimming', () => {
  expect(trimText(' Po\u0000thos ')).toBe('Pothos');
});

it('normalizes case, accents, apostrophes and white space', () => {
  expect(normalizeText('  Zoë’s\u00a0 KALANCHOË ')).toBe('zoes kalanchoe');
});

it('replaces line breaks and tabs with one space', () => {
  expect(convertToSingleLine(' Golden\r\n\tpothos\n')).toBe('Golden pothos');
});

it.each([
  ['pothos gold', true],
  ['pothos neon', false],
])('matches "golden pothos" against every word of "%s": %s', (query, expected) => {
  expect(containsEveryWord('golden pothos', query)).toBe(expected);
});
