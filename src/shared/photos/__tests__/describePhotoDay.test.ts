import { describePhotoDay } from '../describePhotoDay';

it.each([
  ['2027-03-31', 'Before cutting'],
  ['2027-04-01', 'Day 0'],
  ['2027-04-06', 'Day 5'],
] as const)('describes takenDate %s as "%s" for a start on 1 April', (takenDate, expected) => {
  expect(describePhotoDay({ takenDate }, '2027-04-01')).toBe(expected);
});
