import type { Page } from '@playwright/test';
import { MILLISECONDS_PER_DAY, getUtcCalendarDate } from '../../src/domain/calendarDate';
import { createJpegFile } from '../createJpegFile';
import { expect, test } from '../fixtures';
import { chooseFiles, enterText, getButton, openPropagation, pressButton } from '../userActions';

async function pickPastDate(page: Page, label: string, daysAgo: number) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page
    .locator('input[type=date]')
    .fill(getUtcCalendarDate(Date.now() - daysAgo * MILLISECONDS_PER_DAY));
  await pressButton(page, 'Done');
}

async function increaseCountTo(page: Page, count: number) {
  for (let value = 1; value < count; value += 1) {
    await pressButton(page, 'Increase: Cuttings');
  }
}

test('Add: blank, invalid, back-dated and abandoned', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Add a cutting');
  await captureScreen('form-blank');

  await pressButton(page, 'Save cutting');
  await expect(page.getByText(/^Enter the species/)).toBeInViewport();
  await captureScreen('form-species-error');

  await enterText(page, 'Species', 'Pothos');
  await pressButton(page, /^Pothos, Epipremnum aureum/);
  await pickPastDate(page, 'Start date', 12);
  await getButton(page, 'More details').scrollIntoViewIfNeeded();
  await captureScreen('form-back-dated');

  await pressButton(page, 'Close');
  await captureScreen('form-discard');
});

test('Add: a batch past the free limit', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Add a cutting');
  await pressButton(page, 'More details');
  await expect(getButton(page, 'Increase: Cuttings')).toBeInViewport();
  await increaseCountTo(page, 6);
  await captureScreen('form-free-limit-notice');
  await enterText(page, 'Species', 'Mystery vine');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Save 6 cuttings');
  await expect(page.getByText(/^Only 5 free slots left/)).toBeInViewport();
  await captureScreen('form-free-limit');
});

test('Add: a batch with a photo and an insight', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await pressButton(page, 'Add a cutting');
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from library', await createJpegFile(page));
  await pressButton(page, 'More details');
  await pressButton(page, 'Parent plant: No parent');
  await page.getByRole('radio', { name: /^Hall pothos/ }).click();
  await expect(page.getByText(/^Your best for this species/)).toBeVisible();
  await getButton(page, 'Change photo').scrollIntoViewIfNeeded();
  await captureScreen('form-insight');

  await increaseCountTo(page, 3);
  await enterText(page, 'Notes', 'One node each');
  await captureScreen('form-batch');

  await pressButton(page, 'Save 3 cuttings');
  await expect(page.getByText(/^3 cuttings saved/)).toBeVisible();
  await captureScreen('form-batch-saved');
});

test('Edit: a corrected method and a date conflict', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names' });
  await openPropagation(page, 'Grandmother');
  await pressButton(page, 'Edit');
  await captureScreen('form-edit-long-names');

  await page.getByRole('radio', { name: 'Perlite' }).click();
  await pickPastDate(page, 'Rooted on', 500);
  await enterText(page, 'Nickname', 'Shelf pothos');
  await pressButton(page, 'Save changes');
  await expect(page.getByText(/^Roots can’t appear before/)).toBeInViewport();
  await captureScreen('form-edit-date-conflict');
});
