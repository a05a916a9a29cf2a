import { requireNativeModule } from 'expo';
import { createNativeClock } from '../createNativeClock';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const getUtcOffsetMinutes = jest.fn<number, [number]>();

beforeEach(() => {
  getUtcOffsetMinutes.mockReset();
  jest.mocked(requireNativeModule).mockReturnValue({ getUtcOffsetMinutes });
});

it('returns the system time', () => {
  jest.setSystemTime(Date.parse('2027-03-10T08:00:00Z'));

  expect(createNativeClock().getCurrentTime()).toBe(Date.parse('2027-03-10T08:00:00Z'));
});

it('requests the UTC offset of the given instant', () => {
  const instant = Date.parse('2027-07-01T00:00:00Z');

  createNativeClock().getUtcOffsetMinutes(instant);

  expect(getUtcOffsetMinutes).toHaveBeenCalledWith(instant);
});

it('follows a time zone change while the app is running', () => {
  getUtcOffsetMinutes.mockReturnValueOnce(60).mockReturnValueOnce(-300);
  const clock = createNativeClock();

  expect([clock.getUtcOffsetMinutes(0), clock.getUtcOffsetMinutes(0)]).toEqual([60, -300]);
});
