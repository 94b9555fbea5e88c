import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { PREVIEW_URL } from './e2e/support/previewUrl';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'build/playwright',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npx tsx dev/serveReleasePreview.ts',
        url: PREVIEW_URL,
        timeout: 600_000,
        cwd: __dirname,
      },
});
