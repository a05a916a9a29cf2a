import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { enterText, getButton, pressButton, pressTab } from '../userActions';

const LONG_PRESS_MILLISECONDS = 900;

function toggleCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

test('Home without cuttings', async ({ openApp, captureScreen }) => {
  await openApp();
  await captureScreen('home-empty');
});

test('Home segments and water changes', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await captureScreen('home');
  await pressTab(page, 'Rooted');
  await captureScreen('home-rooted');
  await pressTab(page, 'Finished');
  await captureScreen('home-finished');
  await pressTab(page, 'Due');
  await pressButton(page, 'Changed all');
  await captureScreen('home-due-empty');
});

test('Home search and filters', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Filters');
  await toggleCheckbox(page, 'Rooting');
  await toggleCheckbox(page, 'Water');
  await captureScreen('home-filter-sheet');
  await pressButton(page, /^Show \d/);
  await captureScreen('home-filtered');
  await pressButton(page, 'Clear filters');
  await pressButton(page, 'Search');
  await captureScreen('home-search-open');
  await page.keyboard.type('pothos');
  await captureScreen('home-search');
  await page.keyboard.type(' cactus');
  await captureScreen('home-no-match');
});

test('Home multi-select', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await getButton(page, /^Kitchen pothos, #/).click({ delay: LONG_PRESS_MILLISECONDS });
  await toggleCheckbox(page, /^Silver lady, #/);
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await captureScreen('home-selection');
  await pressButton(page, 'Advance stage');
  await captureScreen('home-bulk-advance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark failed');
  await captureScreen('home-bulk-failure');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureScreen('home-bulk-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Set location');
  await captureScreen('home-bulk-location');
  await enterText(page, 'Location', 'Porch');
  await pressButton(page, 'Save location');
  await pressButton(page, 'Select cuttings');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Changed water');
  await captureScreen('home-bulk-result');
});

test('Home with long names and denied notifications', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names', notifications: 'denied' });
  await captureScreen('home-long-names');
  await pressTab(page, 'Finished');
  await captureScreen('home-long-names-finished');
  await pressButton(page, 'Filters');
  await toggleCheckbox(page, /^Grandmother/);
  await pressButton(page, /^Show \d/);
  await captureScreen('home-long-names-filtered');
});

test('Home with empty segments', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'free-limit' });
  for (const segment of ['Rooted', 'Finished']) {
    await pressTab(page, segment);
    await pressButton(page, 'Select cuttings');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Delete');
    await pressButton(page, /^Delete cutting/);
    await captureScreen(`home-${segment.toLowerCase()}-empty`);
  }
});
