import { createTestContext } from '../createTestContext';
import { openAddForm } from '../formActions';
import { advanceTime, pressButton } from '../userActions';

it('check 12: offline, a typed species is saved with an empty speciesKey', async () => {
  const context = await createTestContext();
  context.billing.mode = 'unreachable';
  await openAddForm(context, 'Monstera');
  await advanceTime(1000);

  await pressButton('Save cutting');

  expect(await context.database.selectRows('SELECT species, speciesKey FROM propagations')).toEqual(
    [{ species: 'Monstera', speciesKey: null }],
  );
});
