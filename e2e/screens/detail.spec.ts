import type { Page } from '@playwright/test';
import type { PreviewContext } from '../../dev/preview/createPreviewContext';
import { expect, test } from '../fixtures';
import { enterText, getButton, openPropagation, pressButton, pressTab } from '../userActions';

/** Home mounts only its visible cards, so this finds the others through its search. */
async function findAndOpenPropagation(page: Page, nickname: string) {
  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill(nickname);
  await openPropagation(page, nickname);
}

async function chooseMenuAction(page: Page, label: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, label);
}

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function scrollToOffset(page: Page, offset: number) {
  return page.getByTestId('detail-list').evaluate((list, top) => {
    list.scrollTop = top;
  }, offset);
}

test('a rooting cutting and its timeline', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await openPropagation(page, 'Kitchen pothos');
  await captureScreen('detail');

  await scrollToOffset(page, 760);
  await captureScreen('detail-timeline');

  await pressTab(page, 'Water');
  await pressButton(page, /^Water changed, Day 9/);
  await captureScreen('detail-water-log-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'More actions');
  await captureScreen('detail-menu');

  await pressButton(page, 'Log an earlier water change');
  await captureScreen('detail-past-water-change');
  await pressButton(page, 'Close');

  await pressButton(page, 'Changed water now');
  await captureScreen('detail-water-changed');
});

test('from Cutting to a plant', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await openPropagation(page, 'Basil');
  await captureScreen('detail-no-photo');

  await pressTab(page, 'Photos');
  await scrollToOffset(page, 2000);
  await captureScreen('detail-empty-photos');
  await pressTab(page, 'Water');
  await captureScreen('detail-empty-water');
  await pressTab(page, 'All');
  await scrollToOffset(page, 0);

  await pressButton(page, 'Advance stage');
  await captureScreen('detail-advance');
  await pressButton(page, 'Move to Rooting');
  await captureScreen('detail-root-reveal-offer');

  await pressButton(page, 'Advance stage');
  await chooseOption(page, 'Yesterday');
  await pressButton(page, 'Move to Potting');
  await captureScreen('detail-date-conflict');
  await chooseOption(page, 'Today');
  await pressButton(page, 'Move to Potting');

  await pressButton(page, 'Advance stage');
  await pressButton(page, 'Move to Established');
  await captureScreen('detail-plant-offer');
  await pressButton(page, 'Add to my plants');
  await captureScreen('detail-promoted');

  await chooseMenuAction(page, 'Undo Established');
  await captureScreen('detail-undo-established');
  await pressButton(page, 'Cancel');

  await chooseMenuAction(page, 'Delete');
  await captureScreen('detail-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Now a plant: Basil');
  await pressButton(page, 'Take a cutting');
  await pressButton(page, 'Save cutting');
  await getButton(page, 'Parent plant: Basil').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await chooseMenuAction(page, 'Undo Established');
  await captureScreen('detail-undo-refused');
});

test('notes and moves', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await findAndOpenPropagation(page, 'Hoya node 2');

  await pressButton(page, 'Add note');
  await pressButton(page, 'Save note');
  await captureScreen('detail-note-error');
  await enterText(page, 'Note', 'Trimmed a soft root and rinsed the LECA.');
  await pressButton(page, 'Save note');
  await scrollToOffset(page, 640);
  await captureScreen('detail-note-and-move');

  await pressButton(page, /^Note, /);
  await captureScreen('detail-note-menu');
  await pressButton(page, 'Edit note');
  await enterText(page, 'Note', 'Trimmed two soft roots.');
  await pressButton(page, 'Close');
  await captureScreen('detail-note-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Moved from Water to LECA/);
  await captureScreen('detail-move-removal');
  await pressButton(page, 'Cancel');

  await chooseMenuAction(page, 'Move to another medium');
  await chooseOption(page, 'Water');
  await captureScreen('detail-move');
});

test('endings', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await openPropagation(page, 'Silver lady');

  await chooseMenuAction(page, 'Mark failed');
  await chooseOption(page, 'Rot');
  await captureScreen('detail-failure-sheet');
  await pressButton(page, 'Mark as failed');
  await captureScreen('detail-failed');
  await pressButton(page, 'Change the reason or date');
  await captureScreen('detail-failure-correction');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reopen');

  await chooseMenuAction(page, 'Given away or sold');
  await captureScreen('detail-transfer-sheet');
  await enterText(page, 'Note (optional)', 'To Maya, at the spring swap');
  await pressButton(page, 'Save');
  await captureScreen('detail-transferred');
});

test('missing photo files', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await page.evaluate(() => window.previewContext?.fileStorage.deletePath('/documents/photos'));
  await openPropagation(page, 'Kitchen pothos');
  await expect(page.getByRole('img', { name: 'Photo missing' }).first()).toBeVisible();
  await captureScreen('detail-missing-photo');

  await scrollToOffset(page, 700);
  await captureScreen('detail-missing-photo-timeline');
});

test('a record deleted from another screen', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, 'Parent plant: Hall pothos');
  await pressTab(page, 'Cuttings');
  await openPropagation(page, 'Kitchen pothos');
  await chooseMenuAction(page, 'Delete');
  await pressButton(page, 'Delete cutting');
  await getButton(page, 'Take a cutting').waitFor();
  await pressButton(page, 'Back');
  await expect(page.getByText('This cutting is gone')).toBeVisible();
  await captureScreen('detail-deleted');
});

test('loading and a failed load', async ({ page, openApp, captureScreen, consoleErrors }) => {
  await openApp({ scenario: 'long-names' });
  await getButton(page, /^Grandmother/).waitFor();
  await page.evaluate(() => {
    const { database } = window.previewContext as PreviewContext;
    database.selectRows = () => Promise.reject(new Error('disk I/O error'));
  });
  await openPropagation(page, 'Grandmother');
  await captureScreen('detail-load-failed');
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('disk I/O error')]);

  await page.evaluate(() => {
    const { database } = window.previewContext as PreviewContext;
    database.selectRows = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Try again');
  await captureScreen('detail-loading');
});

test('long names', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names' });
  await openPropagation(page, 'Grandmother');
  await captureScreen('detail-long-names');

  await scrollToOffset(page, 420);
  await captureScreen('detail-long-names-scrolled');
});
