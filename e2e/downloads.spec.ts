import { expect, test, type Page } from '@playwright/test';
// Declares `window.packTools`.
import type {} from '../dev/createBrowserPackServices';
import { CHUNK_BYTES } from '../src/config/packs';
import { getTopic } from '../src/content/topics';
import { downloadPack, waitUntilPackIsReady } from './support/downloadPack';
import { getButton, getText, openApp, readStoredDocument } from './support/app';

const PACK_URL_PATTERN = /\/pack-1-\w+\.zip$/;

const openDownloads = (page: Page) => openApp(page, { route: { name: 'Download' } });
const getCard = (page: Page) => page.getByTestId('pack-card-pack-1');
const pressDownload = (page: Page) => page.getByTestId('pack-download-pack-1').click();
const listFiles = (page: Page) => page.evaluate(() => window.packTools.listFiles());

async function getFileSizes(page: Page): Promise<(number | null)[]> {
  const paths = await listFiles(page);
  return page.evaluate(files => Promise.all(files.map(window.packTools.getFileSize)), paths);
}

async function readStoredStatus(page: Page): Promise<string> {
  return (await readStoredDocument(page, 'contentPacks'))?.[0]?.status ?? 'absent';
}

/** Returns a function that reads every value that the progress bar has shown since this call. */
async function recordPercentages(page: Page): Promise<() => Promise<number[]>> {
  const percentages = await getCard(page).evaluateHandle(card => {
    const values: number[] = [];
    new MutationObserver(() => {
      const bar = card.querySelector('[role=progressbar]');
      if (bar) {
        values.push(Number(bar.getAttribute('aria-valuenow')));
      }
    }).observe(card, { subtree: true, childList: true, attributes: true });
    return values;
  });
  return () => percentages.jsonValue();
}

test('acceptance check 2: a download rises to 100%, becomes ready and unlocks its topics', async ({
  page,
}) => {
  const topicButton = page.getByRole('button', { name: getTopic('t1').title });
  await openApp(page, { route: { name: 'Learn' } });
  await topicButton.click();
  const readPercentages = await recordPercentages(page);

  await downloadPack(page, 'pack-1');

  const percentages = await readPercentages();
  expect(percentages).toEqual([...percentages].sort((a, b) => a - b));
  expect(percentages.some(percent => percent > 0 && percent < 100)).toBe(true);
  expect(percentages.at(-1)).toBe(100);
  await expect(getCard(page).getByText('Ready')).toBeVisible();

  await getButton(page, "Let's go").click();
  await topicButton.click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
});

test('acceptance check 3: an offline download shows the message and stays absent', async ({
  page,
}) => {
  await openApp(page);
  await page.route('**/packs.json', route => route.abort('internetdisconnected'));
  await getButton(page, 'Download lessons').click();

  await pressDownload(page);

  await expect(getText(page, 'Connect to the internet, then tap again.')).toBeVisible();
  await expect(getText(page, 'No connection – downloaded lessons still work')).toBeVisible();
  await expect(getCard(page).getByText('Not downloaded')).toBeVisible();
  expect(await readStoredStatus(page)).toBe('absent');
});

test('acceptance check 4: a corrupted download fails with Retry and leaves no file', async ({
  page,
}) => {
  await openDownloads(page);
  await page.evaluate(() => window.packTools.setFault('corrupt', true));

  await pressDownload(page);

  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 90_000 });
  await expect(getCard(page).getByText('Failed')).toBeVisible();
  expect(await listFiles(page)).toEqual([]);
});

test('a download resumes from its partial file after a restart', async ({ page }) => {
  const resumeRange = `bytes=${2 * CHUNK_BYTES}-${3 * CHUNK_BYTES - 1}`;
  await page.route(PACK_URL_PATTERN, async route => {
    // An unanswered request stays open until the restart.
    if (route.request().headers().range !== resumeRange) {
      await route.continue();
    }
  });
  await openDownloads(page);
  await pressDownload(page);
  await expect.poll(() => getFileSizes(page)).toEqual([2 * CHUNK_BYTES]);

  await page.goto('about:blank');
  await page.unroute(PACK_URL_PATTERN);
  const firstRequest = page.waitForRequest(PACK_URL_PATTERN, { timeout: 90_000 });
  await openDownloads(page);

  expect((await firstRequest).headers().range).toBe(resumeRange);
  await waitUntilPackIsReady(page, 'pack-1');
});

test('a double tap on Download does not cancel the download', async ({ page }) => {
  await openDownloads(page);

  await page.getByTestId('pack-download-pack-1').dblclick();

  await waitUntilPackIsReady(page, 'pack-1');
  expect(await readStoredStatus(page)).toBe('ready');
});

test('deleting a pack after a restart removes its files', async ({ page }) => {
  await openDownloads(page);
  await downloadPack(page, 'pack-1');
  await openDownloads(page);

  await page.getByTestId('pack-delete-pack-1').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getCard(page).getByText('Not downloaded')).toBeVisible();
  await expect.poll(() => listFiles(page)).toEqual([]);
});
