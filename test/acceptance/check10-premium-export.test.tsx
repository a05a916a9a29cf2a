import { seedPropagations } from '../../dev/seeding/seedRecords';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { getSharedFile, parseSharedCsv } from '../sharedFiles';
import { pressButton, pressTab } from '../userActions';

it('check 10: Export offers a CSV with a header row and 2 rows in the share sheet', async () => {
  const context = await createTestContext({ isPremium: true });
  await seedPropagations(context, [{ nickname: 'Pothos' }, { nickname: 'Basil' }]);
  await renderApp(context);

  await pressTab('Settings');
  await pressButton('Export');
  await pressButton('Export spreadsheet');

  expect(getSharedFile(context).mimeType).toBe('text/csv');
  expect(parseSharedCsv(context).rows).toMatchObject([
    { nickname: 'Pothos' },
    { nickname: 'Basil' },
  ]);
});
