import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createJpegFile } from '../createJpegFile';
import { expect, test } from '../fixtures';
import { chooseFiles, openPropagation, pressButton, receiveSharedFile } from '../userActions';

type Point = [x: number, y: number];

async function readPngHeader(path: string) {
  const bytes = await readFile(path);
  return {
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

async function dragPointer(page: Page, start: Point, end: Point) {
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 8 });
  await page.mouse.up();
}

async function openViewer(page: Page) {
  await pressButton(page, /^Photo, Day 17/);
  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openPropagation(page, 'Kitchen pothos');
});

test('an added JPEG is shared on a 1080 × 1350 PNG', async ({ page }) => {
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from library', await createJpegFile(page));
  await expect(page.getByText('Photo added')).toBeVisible();
  await pressButton(page, 'Root Reveal');
  await expect(page.getByRole('radio', { name: /^Day 18/ })).toBeChecked();

  const path = await receiveSharedFile(page, 'Share');

  expect(await readPngHeader(path)).toEqual({ format: 'PNG', width: 1080, height: 1350 });
});

test('a sideways swipe in the viewer shows the previous photo', async ({ page }) => {
  await openViewer(page);

  await dragPointer(page, [40, 400], [360, 400]);

  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
});

test('a downward swipe closes the viewer', async ({ page }) => {
  await openViewer(page);

  await dragPointer(page, [200, 200], [200, 700]);

  await expect(page.getByText('Photo 3 of 3')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
});

test('a double tap in the viewer zooms to three times the width', async ({ page }) => {
  await openViewer(page);

  await page.mouse.dblclick(200, 400);

  const photo = page.getByTestId('current-photo');
  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(3 * 390);
});

test('a drag moves the divider in Compare', async ({ page }) => {
  await pressButton(page, 'Compare');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '50');

  await dragPointer(page, [195, 350], [385, 350]);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
});
