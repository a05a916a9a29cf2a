import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from '../fixtures';
import { pressButton, pressTab, receiveSharedFile } from '../userActions';

test('a free user subscribes and exports the cuttings and photos', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample', premium: '0' });
  await pressTab(page, 'Settings');
  await pressButton(page, 'Export');
  await pressButton(page, 'Subscribe');
  await expect(page.getByText(/cuttings, no limit/)).toBeVisible();

  await pressButton(page, 'Export');
  const csv = await readFile(await receiveSharedFile(page, 'Export spreadsheet'), 'utf8');
  expect(Papa.parse(csv, { header: true }).data).toContainEqual(
    expect.objectContaining({ nickname: 'Kitchen pothos', method: 'water', stage: 'rooting' }),
  );

  const archive = unzipSync(await readFile(await receiveSharedFile(page, 'Export photos')));
  expect(Object.keys(archive).filter((name) => name.includes('Kitchen pothos'))).toHaveLength(3);
});
