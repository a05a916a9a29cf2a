import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import {
  chooseFiles,
  openPropagation,
  pressButton,
  pressTab,
  receiveSharedFile,
} from '../userActions';

/** Visits Home, a timeline, a family tree and Stats, and calls `inspectScreen` on each. */
async function visitScreens(page: Page, inspectScreen: (name: string) => Promise<void>) {
  await pressTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Needs water' })).toBeVisible();
  await inspectScreen('home');

  await openPropagation(page, 'Kitchen pothos');
  await expect(page.getByText('3 photos', { exact: true })).toBeVisible();
  await expect(page.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  await inspectScreen('detail');
  await pressButton(page, 'Back');

  await pressTab(page, 'Plants');
  await pressButton(page, /^Hall pothos/);
  await expect(page.getByRole('button', { name: /^Long vine/ })).toBeVisible();
  await inspectScreen('tree');
  await pressButton(page, 'Back');

  await pressTab(page, 'Stats');
  await expect(page.getByRole('heading', { name: 'By species' })).toBeVisible();
  await inspectScreen('stats');
}

test('backs up the sample, deletes all data, restores, and finds everything again', async ({
  page,
  openApp,
}) => {
  const readScreen = () => page.locator('#root').ariaSnapshot();
  const originalScreens = new Map<string, string>();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // Tall enough that no list is virtualized, so that every row takes part in the comparison.
  await page.setViewportSize({ width: 390, height: 5000 });
  await openApp({ scenario: 'sample', premium: '1' });
  await visitScreens(page, async (name) => {
    // A list mounts its rows over several frames, so the screen is read until it is stable.
    await expect(async () => {
      const previous = originalScreens.get(name);
      originalScreens.set(name, await readScreen());
      expect(originalScreens.get(name)).toBe(previous);
    }).toPass({ intervals: [1000] });
  });

  await pressTab(page, 'Settings');
  await pressButton(page, /^Back up or restore/);
  const backupPath = await receiveSharedFile(page, 'Back up now');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await pressTab(page, 'Home');
  await pressButton(page, 'Restore from a backup');
  await chooseFiles(page, 'Choose a backup file', backupPath);
  await pressButton(page, 'Restore');

  await visitScreens(page, (name) => expect.poll(readScreen).toBe(originalScreens.get(name)));
});
