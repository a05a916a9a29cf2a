import { addCalendarDays, countDaysBetween } from '../calendarDate';

it('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-29', 5)).toBe('2027-01-03');
});

it('counts the leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

it('returns a negative count when endDate is before startDate', () => {
  expect(countDaysBetween('2027-03-10', '2027-03-08')).toBe(-2);
});
