import { expect, test } from '../fixtures';
import { enterText, getButton, pressButton, pressTab } from '../userActions';

test('a sheet that loses height keeps its focused field and its button in view', async ({
  page,
  openApp,
}) => {
  await openApp();
  await pressTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox').click();
  await enterText(page, 'Type DELETE to confirm', 'delete');

  // What a keyboard leaves of the smallest phone.
  await page.setViewportSize({ width: 320, height: 300 });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Delete everything')).toBeInViewport({ ratio: 1 });
});
