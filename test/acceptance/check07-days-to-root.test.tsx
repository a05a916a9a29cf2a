import { screen } from '@testing-library/react-native';
import { seedPropagation } from '../../dev/seeding/seedRecords';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { openPropagation, pressButton } from '../userActions';

it('check 7: Root Reveal reads "Rooted in 12 days" and Share opens the share sheet', async () => {
  const context = await createTestContext({ now: '2027-03-13T12:00:00Z' });
  await seedPropagation(context, { nickname: 'Pothos', startDate: '2027-03-01' });
  await renderApp(context);
  await openPropagation('Pothos');

  await pressButton('Advance stage');
  await pressButton('Move to Rooting');
  await pressButton('Root Reveal');
  expect(screen.getByText('Rooted in 12 days')).toBeOnTheScreen();

  await pressButton('Share');
  expect(context.shareSheet.offeredFiles).toMatchObject([{ mimeType: 'image/png' }]);
});
