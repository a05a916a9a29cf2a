import { screen } from '@testing-library/react-native';
import { seedPropagations } from '../../dev/seeding/seedRecords';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

it('check 3: Add opens the Paywall, not the form, for a free user with 5 propagations', async () => {
  const context = await createTestContext();
  await seedPropagations(context, [{}, {}, {}, {}, {}]);
  await renderApp(context);

  await pressButton('Add a cutting');

  expect(screen.getByRole('heading', { name: 'Rootkin Premium' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Species', { includeHiddenElements: true })).toBeNull();
});
