import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type JSHandle, type Page } from '@playwright/test';
import type { PreviewContext } from '../dev/preview/createPreviewContext';

/** Longer than the slowest entrance or sheet animation. */
const ANIMATION_TIMEOUT_MILLISECONDS = 800;

interface AppFixtures {
  /** The test fails if this is not empty at its end. A test that expects errors empties it. */
  consoleErrors: string[];
  /** Opens the preview with URL parameters such as `{ scenario: 'sample' }`, and returns its context. */
  openApp: (parameters?: Record<string, string>) => Promise<JSHandle<PreviewContext>>;
  /** Saves build/screenshots/<project>/<name>.png, and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

export const test = baseTest.extend<AppFixtures>({
  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page, colorScheme }, provide) => {
    await provide(async (parameters = {}) => {
      const query = new URLSearchParams({
        scenario: 'empty',
        appearance: colorScheme ?? 'dark',
        ...parameters,
      });
      await page.goto(`/?${query.toString()}`);
      await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
      return page.evaluateHandle(() => window.previewContext as PreviewContext);
    });
  },

  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MILLISECONDS);
      await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
      expect.soft(await findAccessibilityViolations(page), `axe violations on ${name}`).toEqual([]);
    });
  },
});

export { expect };
