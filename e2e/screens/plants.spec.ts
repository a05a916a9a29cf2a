import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { enterText, getButton, pressButton, pressTab } from '../userActions';

/** Presses a plant's card in the grid, or its node in a tree. */
function openPlant(page: Page, name: string) {
  return pressButton(page, new RegExp(`^${name}, `));
}

async function searchAndOpenPlant(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await openPlant(page, name);
}

function getTreeNodes(page: Page) {
  return page.getByRole('button', { name: /, generation \d+, / });
}

test('the Plants tab and a plant page', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await pressTab(page, 'Plants');
  await captureScreen('plants-grid');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('cactus tree');
  await captureScreen('plants-no-match');
  await page.getByRole('searchbox').fill('pothos');
  await captureScreen('plants-search');

  await openPlant(page, 'Hall pothos');
  await captureScreen('plant-tree');
  await pressTab(page, 'Cuttings');
  await captureScreen('plant-cuttings');
  await pressTab(page, 'Family tree');
  await openPlant(page, 'Desk pothos');
  await captureScreen('plant-promoted');

  await pressButton(page, 'Edit');
  await captureScreen('plant-edit');
  await pressButton(page, 'Change photo');
  await captureScreen('plant-change-photo');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Save plant');
  await pressButton(page, 'More actions');
  await captureScreen('plant-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'From Hall pothos');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete plant');
  await captureScreen('plant-delete');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Desk pothos' })).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen('plant-deleted');
});

test('the first plant', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressTab(page, 'Plants');
  await captureScreen('plants-empty');
  await pressButton(page, 'Add a plant');
  await pressButton(page, 'Save plant');
  await captureScreen('plant-add-error');
  await enterText(page, 'Name', 'Big Monty');
  await enterText(page, 'Species', 'monstera');
  await captureScreen('plant-add');
  await pressButton(page, 'Save plant');
  await captureScreen('plant-tree-empty');
  await pressTab(page, 'Cuttings');
  await captureScreen('plant-cuttings-empty');
});

test('the parent plant picker', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await pressTab(page, 'Plants');
  await openPlant(page, 'Big Monty');
  await pressButton(page, 'Take a cutting');
  await pressButton(page, 'Parent plant: Big Monty');
  await captureScreen('parent-picker');
  await page.getByRole('searchbox').fill('Gran’s fig');
  await captureScreen('parent-picker-no-match');
  await pressButton(page, 'New plant');
  await captureScreen('parent-picker-new-plant');
  await pressButton(page, 'Save plant');
  await expect(getButton(page, 'Parent plant: Gran’s fig')).toBeVisible();
});

test('the parent plant picker without plants', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Add a cutting');
  await pressButton(page, 'More details');
  await pressButton(page, 'Parent plant: No parent');
  await captureScreen('parent-picker-empty');
});

test('long plant names', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names' });
  await pressTab(page, 'Plants');
  await captureScreen('plants-long-names');
  await pressButton(page, /, 4 cuttings$/);
  await captureScreen('plant-tree-long-names');
  await pressTab(page, 'Cuttings');
  await captureScreen('plant-cuttings-long-names');
  await pressButton(page, 'Take a cutting');
  await pressButton(page, /^Parent plant: /);
  await captureScreen('parent-picker-long-names');
});

test('large family trees', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'large-trees' });
  await pressTab(page, 'Plants');
  await pressButton(page, 'Search');

  await searchAndOpenPlant(page, 'Pilea');
  await captureScreen('tree-500-nodes');
  await pressButton(page, 'Zoom out');
  await captureScreen('tree-500-nodes-zoomed-out');
  await pressButton(page, 'Zoom out');
  await pressButton(page, 'Show 3 cuttings of Pilea 8');
  await captureScreen('tree-500-nodes-expanded');
  await pressButton(page, 'Back');

  await searchAndOpenPlant(page, 'Spider');
  await captureScreen('tree-40-siblings');
  expect(await getTreeNodes(page).count()).toBeLessThan(12);
  await pressButton(page, 'Back');

  await searchAndOpenPlant(page, 'Coleus');
  await pressButton(page, 'Move down');
  await captureScreen('tree-30-generations');
});

test.describe('gestures on a tree of 40 siblings', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ scenario: 'large-trees' });
    await pressTab(page, 'Plants');
    await pressButton(page, 'Search');
    await searchAndOpenPlant(page, 'Spider');
  });

  test('a pinch zooms', async ({ page }) => {
    await expect(getButton(page, 'Zoom in')).toBeEnabled();
    const session = await page.context().newCDPSession(page);

    for (let offset = 20; offset <= 140; offset += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: offset === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [-offset, offset].map((dx, id) => ({ id, x: 160 + dx, y: 300 })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(getButton(page, 'Zoom in')).toBeDisabled();
  });

  test('dragging a node pans, and only a tap opens it', async ({ page }) => {
    await getButton(page, /^Spider 26, /).hover();
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 20 });
    await page.mouse.up();

    await expect(getButton(page, /^Spider 23, /)).not.toBeInViewport();
    await expect(page.getByRole('heading', { name: 'Spider', exact: true })).toBeVisible();

    await pressButton(page, 'Back to this plant');
    await pressButton(page, /^Spider 26, /);
    await expect(getButton(page, 'Parent plant: Spider')).toBeVisible();
  });
});
