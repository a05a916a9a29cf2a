import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { pressButton, pressTab } from '../userActions';

function scrollToSection(page: Page, title: string) {
  return page
    .getByRole('heading', { name: title })
    .last()
    .evaluate((heading) => {
      heading.style.scrollMarginTop = '28px';
      heading.scrollIntoView();
    });
}

test('Stats without a finished cutting', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressTab(page, 'Stats');
  await expect(page.getByText('Not enough data')).toBeVisible();
  await captureScreen('stats-empty');
});

test('Stats for a free user', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'free-limit' });
  await pressTab(page, 'Stats');
  await captureScreen('stats-free');
  await scrollToSection(page, 'Detailed stats');
  await captureScreen('stats-locked');
});

test('Stats with premium', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await pressTab(page, 'Stats');
  await captureScreen('stats-premium');
  await scrollToSection(page, 'Month by month');
  await captureScreen('stats-months');
  await scrollToSection(page, 'Days to root');
  await captureScreen('stats-days-to-root');

  await pressButton(page, /^All \d+ species/);
  await captureScreen('stats-all-species');
  await page.getByRole('searchbox').fill('baobab');
  await captureScreen('stats-all-species-no-match');
  await page.getByRole('searchbox').fill('epipremnum');
  await pressButton(page, /^Pothos: /);
  await captureScreen('stats-species');
});

test('Stats with long names', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names', premium: '1' });
  await pressTab(page, 'Stats');
  await pressButton(page, 'Earlier months');
  await scrollToSection(page, 'By species');
  await captureScreen('stats-long-names');
  await pressButton(page, /^Philodendron/);
  await captureScreen('stats-species-long-names');
});

test('Stats with 5,000 cuttings', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'large', premium: '1' });
  await pressTab(page, 'Stats');
  await scrollToSection(page, 'By method');
  await captureScreen('stats-large');
});
