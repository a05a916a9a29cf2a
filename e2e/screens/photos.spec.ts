import type { Page } from '@playwright/test';
import type { PreviewContext } from '../../dev/preview/createPreviewContext';
import { createJpegFile } from '../createJpegFile';
import { expect, test } from '../fixtures';
import {
  chooseFiles,
  enterText,
  getButton,
  openPropagation,
  pressButton,
  pressTab,
} from '../userActions';

const UNREADABLE_FILE = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
const LONGEST_CAPTION = 'Roots all round the jar. '.repeat(8);

function deleteStoredPhotoFiles(page: Page) {
  return page.evaluate(() => window.previewContext?.fileStorage.deletePath('/documents/photos'));
}

/** Changes the stored rows while a screen is open, and refreshes that screen. */
function executeSql(page: Page, sql: string) {
  return page.evaluate(async (statement) => {
    const { database, changeListeners } = window.previewContext as PreviewContext;
    await database.executeStatement(statement);
    changeListeners.forEach((listener) => listener());
  }, sql);
}

test('adding photos', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', camera: 'denied' });
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, 'Add photo');
  await captureScreen('photos-source');

  await pressButton(page, 'Take a photo');
  await captureScreen('photos-camera-denied');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from library', [await createJpegFile(page), UNREADABLE_FILE]);
  await expect(page.getByText('1 of 2 photos added')).toBeVisible();
  await captureScreen('photos-partly-added');
});

test('progress of a batch', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await page.evaluate(() => {
    const { images } = window.previewContext as PreviewContext;
    const { resizeImage } = images;
    images.resizeImage = (...parameters) => {
      images.resizeImage = () => new Promise(() => undefined);
      return resizeImage(...parameters);
    };
  });
  const file = await createJpegFile(page);
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from library', [file, file, file]);
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await captureScreen('photos-progress');
});

test('200 photos', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'full-timeline' });
  await openPropagation(page, 'Daily pothos');
  await pressButton(page, 'Add photo');
  await captureScreen('photos-limit');

  await pressButton(page, 'OK');
  await pressButton(page, 'Root Reveal');
  await captureScreen('reveal-200-photos');

  await pressTab(page, 'Before and after');
  await captureScreen('reveal-before-cutting');

  await pressButton(page, /^Before: /);
  await captureScreen('reveal-choose-200-photos');
  expect(await page.getByRole('radio').count()).toBeLessThan(60);
});

test('Photo Viewer', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, /^Photo, Day 17/);
  await captureScreen('viewer');

  await pressButton(page, 'Delete photo');
  await captureScreen('viewer-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit caption and date');
  await captureScreen('viewer-edit');

  await enterText(page, 'Caption', `${LONGEST_CAPTION}More`);
  await pressButton(page, 'Save');
  await captureScreen('viewer-edit-error');

  await enterText(page, 'Caption', LONGEST_CAPTION);
  await pressButton(page, 'Save');
  await captureScreen('viewer-long-caption');
});

test('Compare', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, 'Compare');
  await captureScreen('compare');

  await pressButton(page, /^Before: /);
  await captureScreen('compare-choose');

  await executeSql(page, 'DELETE FROM photos');
  await expect(page.getByText('It takes two photos')).toBeVisible();
  await captureScreen('compare-too-few');
});

test('Root Reveal', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, 'Root Reveal');
  await captureScreen('reveal');

  await pressTab(page, 'Before and after');
  await captureScreen('reveal-pair');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openPropagation(page, 'Desk tip 2');
  await pressButton(page, 'Root Reveal');
  await captureScreen('reveal-illustration');

  await executeSql(
    page,
    "UPDATE propagations SET stage = 'cutting', rootDate = NULL WHERE nickname = 'Desk tip 2'",
  );
  await expect(page.getByText('No roots yet')).toBeVisible();
  await captureScreen('reveal-no-roots');
});

test('missing files', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample' });
  await deleteStoredPhotoFiles(page);
  await openPropagation(page, 'Kitchen pothos');
  await pressButton(page, 'Root Reveal');
  await pressTab(page, 'Before and after');
  await captureScreen('reveal-missing');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Compare');
  await captureScreen('compare-missing');

  await pressButton(page, 'Back');
  await pressButton(page, /^Photo, Day 17/);
  await captureScreen('viewer-missing');
});

test('long names', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names' });
  await openPropagation(page, 'Grandmother');
  await pressButton(page, 'Root Reveal');
  await captureScreen('reveal-long-names');

  await pressButton(page, 'Add a photo of the roots');
  await chooseFiles(page, 'Choose from library', await createJpegFile(page));
  await expect(page.getByText('Photo added')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeEnabled();
  await captureScreen('reveal-one-photo');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Photo, Day 400/);
  await expect(page.getByText('Photo added')).toBeHidden();
  await captureScreen('viewer-long-names');
});
