import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

/** Longer than the slowest entrance or sheet animation. */
const ANIMATION_TIMEOUT_MILLISECONDS = 800;

interface AppFixtures {
  /** The test fails if this is not empty at its end. A test that expects errors empties it. */
  consoleErrors: string[];
  /** Opens the preview with these URL parameters, such as `{ scenario: 'sample' }`. */
  openApp: (parameters?: Record<string, string>) => Promise<void>;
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
