import { createFormatter } from '../formatter';

function createLocaleFormatter(languageTag: string, uses24HourClock = true) {
  return createFormatter(
    { getLanguageTag: () => languageTag, uses24HourClock: () => uses24HourClock },
    '2027-03-10',
  );
}

it.each([
  ['en-GB', '2 Jan'],
  ['en-US', 'Jan 2'],
])('formats a date for %s as %s', (languageTag, expected) => {
  expect(createLocaleFormatter(languageTag).formatDate('2027-01-02')).toBe(expected);
});

it('includes the year of a date in another year', () => {
  expect(createLocaleFormatter('en-GB').formatDate('2026-12-21')).toBe('21 Dec 2026');
});

it.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-15', 'Mon 15 Mar'],
] as const)('formats %s relative to 10 March as %s', (date, expected) => {
  expect(createLocaleFormatter('en-GB').formatRelativeDate(date)).toBe(expected);
});

it('follows the device clock setting over the locale default', () => {
  expect(createLocaleFormatter('en-US', true).formatTime({ hour: 18, minute: 5 })).toBe('18:05');
});

it('formats a time on a 12-hour clock', () => {
  expect(createLocaleFormatter('en-US', false).formatTime({ hour: 18, minute: 5 })).toMatch(
    /^6:05\sPM$/,
  );
});
