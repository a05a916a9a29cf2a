import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createJpegFile } from '../createJpegFile';
import { expect, test } from '../fixtures';
import { chooseFiles, openPropagation, pressButton, receiveSharedFile } from '../userActions';

const DRAG_STEP_COUNT = 20;
const DRAG_STEP_SECONDS = 0.016;

interface FingerPath {
  x: number;
  y: number;
  deltaX?: number;
  deltaY?: number;
}

async function readPngHeader(path: string) {
  const bytes = await readFile(path);
  return {
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

/** Moves one finger per path. The events carry their own times, so the velocity is repeatable. */
async function dragFingers(page: Page, ...paths: FingerPath[]) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() / 1000;
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = (step / DRAG_STEP_COUNT) ** 2;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      timestamp: startTime + step * DRAG_STEP_SECONDS,
      touchPoints: paths.map(({ x, y, deltaX = 0, deltaY = 0 }, id) => ({
        id,
        x: x + deltaX * progress,
        y: y + deltaY * progress,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openViewer(page: Page) {
  await pressButton(page, /^Photo, Day 17/);
  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
}

test.use({ hasTouch: true });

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

  await dragFingers(page, { x: 60, y: 400, deltaX: 300 });

  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
});

test('a downward swipe closes the viewer', async ({ page }) => {
  await openViewer(page);

  await dragFingers(page, { x: 200, y: 200, deltaY: 400 });

  await expect(page.getByText('Photo 3 of 3')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
});

test('a pinch in the viewer makes the photo wider than the screen', async ({ page }) => {
  await openViewer(page);

  await dragFingers(page, { x: 155, y: 400, deltaX: -100 }, { x: 235, y: 400, deltaX: 100 });

  const photo = page.getByTestId('current-photo');
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(500);
});

test('a drag moves the divider in Compare', async ({ page }) => {
  await pressButton(page, 'Compare');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '50');

  await dragFingers(page, { x: 195, y: 350, deltaX: 90 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '75');
});
