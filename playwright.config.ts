import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const environment: Record<string, string | undefined> = process.env;
const port = environment.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const command =
    'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const path = environment.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  if (path === '') {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(environment.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screens', testDir: 'e2e/screens', use: { colorScheme: 'dark' } },
    { name: 'screens-light', testDir: 'e2e/screens', use: { colorScheme: 'light' } },
    {
      name: 'screens-small',
      testDir: 'e2e/screens',
      use: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
    },
    {
      name: 'screens-small-light',
      testDir: 'e2e/screens',
      use: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Requesting the bundle makes Metro build it before the first test starts.
    url: `${baseURL}/dev/browser.bundle?platform=web&dev=true&hot=false`,
    reuseExistingServer: !environment.CI,
    timeout: 600_000,
  },
});
