import { screen, within } from '@testing-library/react-native';
import { seedPropagations } from '../../dev/seeding/seedRecords';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { pressTab } from '../userActions';

it('check 8: LECA shows 67% for 2 succeeded, 1 failed and 1 active', async () => {
  const context = await createTestContext();
  await seedPropagations(context, [
    { method: 'leca', establishedDate: '2027-03-08' },
    { method: 'leca', establishedDate: '2027-03-09' },
    { method: 'leca', failedDate: '2027-03-09' },
    { method: 'leca' },
  ]);
  await renderApp(context);

  await pressTab('Stats');

  expect(within(await screen.findByLabelText(/^LECA: /)).getByText('67%')).toBeOnTheScreen();
});
