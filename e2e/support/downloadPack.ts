import { expect, type Page } from '@playwright/test';
import { openApp, type OpenOptions } from './app';

const DOWNLOAD_TIMEOUT_MS = 90_000;

export async function waitUntilPackIsReady(page: Page, packId: string): Promise<void> {
  await expect(page.getByTestId(`pack-delete-${packId}`)).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

/** Downloads a pack from the real host. Content Download must be the visible screen. */
export async function downloadPack(page: Page, packId: string): Promise<void> {
  await page.getByTestId(`pack-download-${packId}`).click();
  await waitUntilPackIsReady(page, packId);
}

/** Starts the app, downloads `packIds` and returns to Home. */
export async function openAppWithPacks(
  page: Page,
  packIds: readonly string[],
  options: Omit<OpenOptions, 'route'> = {},
): Promise<void> {
  await openApp(page, { ...options, route: { name: 'Download' } });
  for (const packId of packIds) {
    await downloadPack(page, packId);
  }
  await page.getByRole('button', { name: /^(Back|뒤로)$/ }).click();
}
