import { countCodePoints, normalizeText, trimText, truncateText } from '../text';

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
