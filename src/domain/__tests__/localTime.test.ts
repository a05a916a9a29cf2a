import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { getInstantAt, getLocalDate } from '../localTime';

const berlin = createFakeClock('Europe/Berlin');

it.each([
  ['America/Los_Angeles', '2027-03-11T04:30:00Z'],
  ['Pacific/Auckland', '2027-03-09T11:30:00Z'],
  ['Asia/Kathmandu', '2027-03-09T18:15:00Z'],
])('finds 10 March in %s at %s', (timeZone, instant) => {
  expect(getLocalDate(Date.parse(instant), createFakeClock(timeZone))).toBe('2027-03-10');
});

it('uses the summer offset later on the day that it starts', () => {
  expect(getInstantAt('2027-03-28', { hour: 9, minute: 0 }, berlin)).toBe(
    Date.parse('2027-03-28T07:00Z'),
  );
});

it('moves a skipped local time forward by the gap', () => {
  expect(getInstantAt('2027-03-28', { hour: 2, minute: 30 }, berlin)).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

it('resolves a repeated local time to its first occurrence', () => {
  expect(getInstantAt('2027-10-31', { hour: 2, minute: 30 }, berlin)).toBe(
    Date.parse('2027-10-31T02:30+02:00'),
  );
});
