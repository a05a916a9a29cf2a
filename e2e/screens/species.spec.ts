import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { enterText, getButton, pressButton } from '../userActions';

async function enterSpecies(page: Page, text: string, expectedRow: RegExp) {
  await enterText(page, 'Species', text);
  await expect(getButton(page, expectedRow)).toBeVisible();
}

test('species suggestions', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await pressButton(page, 'Add a cutting');

  await enterSpecies(page, 'monst', /^Monstera, Any kind/);
  await captureScreen('species-suggestions');

  await enterSpecies(page, 'money plant', /^Jade plant, Crassula ovata/);
  await captureScreen('species-other-names');

  await pressButton(page, /^Chinese money plant, Pilea peperomioides/);
  await expect(page.getByRole('textbox', { name: 'Species' })).toHaveValue('Pilea peperomioides');
  await captureScreen('species-chosen');
});

test('species suggestions with long names', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names', premium: '1' });
  await pressButton(page, 'Add a cutting');

  await enterSpecies(page, 'philodendron', /You’ve grown this$/);
  await captureScreen('species-long-names');
});
