import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { getButton, pressTab } from '../userActions';

const MAX_MOUNTED_CARD_COUNT = 40;

function readScrollOffset(page: Page) {
  return page.getByTestId('propagation-list').evaluate((list) => list.scrollTop);
}

async function scrollPast(page: Page, offset: number) {
  await page.getByTestId('propagation-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await readScrollOffset(page)).toBeGreaterThan(offset);
  }).toPass({ intervals: [50] });
}

test.beforeEach(({ openApp }) => openApp({ scenario: 'large' }));

test('mounts at most 40 of 5,000 cards after scrolling through pages', async ({ page }) => {
  await scrollPast(page, 20_000);

  expect(await page.getByTestId('propagation-card').count()).toBeLessThanOrEqual(
    MAX_MOUNTED_CARD_COUNT,
  );
});

for (const tab of ['Home', 'Rooted']) {
  test(`scrolls to the top when the ${tab} tab is pressed`, async ({ page }) => {
    await scrollPast(page, 3000);

    await pressTab(page, tab);

    await expect(page.getByRole('heading', { name: 'Needs water' })).toBeInViewport();
  });
}

test('stays at the top when the first card moves to another section', async ({ page }) => {
  await page
    .getByRole('button', { name: /^Changed water for/ })
    .first()
    .click();

  await expect(getButton(page, 'Undo')).toBeVisible();
  expect(await readScrollOffset(page)).toBe(0);
});
