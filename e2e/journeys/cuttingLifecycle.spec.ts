import { expect, test } from '../fixtures';
import { enterText, openPropagation, pressButton } from '../userActions';

test('a cutting taken from water to Established is all there after a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });
  await pressButton(page, 'Add a cutting');
  await enterText(page, 'Species', 'Pothos');
  await page.getByRole('radio', { name: 'Water', exact: true }).click();
  await pressButton(page, 'Save cutting');

  await pressButton(page, 'Changed water now');
  for (const stage of ['Rooting', 'Potting', 'Established']) {
    await pressButton(page, 'Advance stage');
    await pressButton(page, `Move to ${stage}`);
    await expect(page.getByLabel(`Current stage: ${stage}`)).toBeVisible();
  }

  await page.reload();
  await openPropagation(page, 'Pothos');

  await expect(page.getByLabel('Current stage: Established')).toBeVisible();
  await expect(page.getByLabel('Method: Water')).toBeVisible();
  await expect(page.getByTestId('timeline-entry')).toContainText([
    'Fully established',
    'Potted up',
    'First roots',
    'Water changed',
    'Cutting taken',
  ]);
});
