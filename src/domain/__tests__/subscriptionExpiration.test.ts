import { getUtcCalendarDate } from '../calendarDate';
import { estimateExpirationTime } from '../subscriptionExpiration';

function estimateExpirationDate(purchaseDate: string, periodMonths: number, currentDate: string) {
  return getUtcCalendarDate(
    estimateExpirationTime(Date.parse(purchaseDate), periodMonths, Date.parse(currentDate)),
  );
}

it('returns the end of the first period for a new purchase', () => {
  expect(estimateExpirationDate('2027-03-10', 1, '2027-03-10')).toBe('2027-04-10');
});

it('returns the first renewal after currentTime', () => {
  expect(estimateExpirationDate('2024-06-15', 12, '2027-03-10')).toBe('2027-06-15');
});

it('returns the following renewal at the instant of a renewal', () => {
  expect(estimateExpirationDate('2027-02-10', 1, '2027-03-10')).toBe('2027-04-10');
});

it('uses the last day of a month that is too short', () => {
  expect(estimateExpirationDate('2027-01-31', 1, '2027-02-10')).toBe('2027-02-28');
});

it('returns to the original day after a short month', () => {
  expect(estimateExpirationDate('2027-01-31', 1, '2027-03-10')).toBe('2027-03-31');
});

it('returns the end of the first period when currentTime is before purchaseTime', () => {
  expect(estimateExpirationDate('2027-03-10', 1, '2026-01-01')).toBe('2027-04-10');
});
