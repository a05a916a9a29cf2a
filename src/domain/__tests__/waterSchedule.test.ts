import { buildPropagation } from '../../../dev/seeding/builders';
import type { Propagation } from '../propagation';
import { calculateNextWaterDue } from '../waterSchedule';

it('calculates nextWaterDue from startDate before the first change', () => {
  const propagation = buildPropagation({ startDate: '2027-03-01', waterIntervalDays: 5 });

  expect(calculateNextWaterDue(propagation)).toBe('2027-03-06');
});

it('calculates nextWaterDue from the latest change', () => {
  const propagation = buildPropagation({ lastWaterChange: '2027-03-29', waterIntervalDays: 4 });

  expect(calculateNextWaterDue(propagation)).toBe('2027-04-02');
});

it.each<[string, Partial<Propagation>]>([
  ['in soil', { method: 'soil' }],
  ['potted', { pottedDate: '2027-03-05' }],
  ['failed', { failedDate: '2027-03-05' }],
  ['transferred', { transferredDate: '2027-03-05' }],
])('has no schedule for a propagation that is %s', (_state, fields) => {
  expect(calculateNextWaterDue(buildPropagation(fields))).toBeNull();
});
