import { describeDay } from '../describeDay';

it.each([
  ['2027-03-31', 'Before cutting'],
  ['2027-04-01', 'Day 0'],
  ['2027-04-06', 'Day 5'],
] as const)('describes %s as "%s" for a start on 1 April', (date, expected) => {
  expect(describeDay(date, '2027-04-01')).toBe(expected);
});
