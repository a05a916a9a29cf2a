import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../createTestContext';
import { openAddForm, pressStepper } from '../formActions';
import { pressButton, pressByRole } from '../userActions';

async function addPothosWithInterval5(context: TestContext) {
  await openAddForm(context, 'Pothos');
  await pressByRole('radio', 'Water');
  await pressStepper('Change water every', -2);
  await pressButton('Save cutting');
}

it('check 2: a new water cutting opens at stage Cutting, due in 5 days', async () => {
  await addPothosWithInterval5(await createTestContext({ now: '2027-03-10T12:00:00Z' }));

  expect(await screen.findByLabelText('Current stage: Cutting, 10 Mar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next water change: Mon 15 Mar')).toBeOnTheScreen();
});

it.each([
  { timeZone: 'America/Los_Angeles', now: '2027-03-10T20:30:00-08:00' },
  { timeZone: 'Pacific/Auckland', now: '2027-03-10T00:30:00+13:00' },
])('starts on the local date in $timeZone, where the UTC date differs', async (time) => {
  const context = await createTestContext(time);

  await addPothosWithInterval5(context);

  expect(
    await context.database.selectRows('SELECT startDate, nextWaterDue FROM propagations'),
  ).toEqual([{ startDate: '2027-03-10', nextWaterDue: '2027-03-15' }]);
});
