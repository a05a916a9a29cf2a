import { buildPropagation } from '../../../dev/seeding/builders';
import { calculateAgeInDays, calculateDaysToRoot } from '../propagation';

it('counts the start date as day 0', () => {
  expect(calculateAgeInDays(buildPropagation({ startDate: '2027-03-01' }), '2027-03-01')).toBe(0);
});

it('stops the age on the finished date', () => {
  const propagation = buildPropagation({ startDate: '2027-03-01', failedDate: '2027-03-05' });

  expect(calculateAgeInDays(propagation, '2027-06-01')).toBe(4);
});

it('gives age 0 when startDate is tomorrow after westward travel', () => {
  expect(calculateAgeInDays(buildPropagation({ startDate: '2027-03-02' }), '2027-03-01')).toBe(0);
});

it('counts whole days from startDate to rootDate', () => {
  expect(calculateDaysToRoot({ startDate: '2026-12-21', rootDate: '2027-01-02' })).toBe(12);
});
