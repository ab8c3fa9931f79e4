import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error(`CHROMIUM_PATH must be set, because PATH has none of: ${CHROMIUM_COMMANDS.join(', ')}`);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.ts', timeout: 300_000 },
  ],
});
