import { expect, type Page } from '@playwright/test';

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
