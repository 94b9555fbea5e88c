import { expect, test, type Page } from '@playwright/test';
import {
  dragPointer,
  getButton,
  getCenter,
  getText,
  openApp,
  readStoredDocument,
} from './support/app';

/** A busy machine runs the simulation slower than real time. */
const RUN_TIMEOUT = { timeout: 45_000 };

async function openLevel(page: Page, levelIndex: number) {
  await openApp(page, { route: { name: 'ToolPuzzle', params: { levelIndex } } });
}

async function dragBetweenButtons(page: Page, fromName: string, toName: string) {
  await dragPointer(
    page,
    await getCenter(getButton(page, fromName)),
    await getCenter(getButton(page, toName)),
  );
}

async function runUntilText(page: Page, text: string) {
  await getButton(page, 'Start').click();
  await expect(getText(page, text)).toBeVisible(RUN_TIMEOUT);
}

/** Returns the counts of the legend, in its order. */
async function readBlockCounts(page: Page): Promise<number[]> {
  const label = await page.getByRole('img', { name: /^Energy blocks/ }).getAttribute('aria-label');
  return label?.match(/\d+/g)?.map(Number) ?? [];
}

test('a dragged ramp clears level 1 and leads to level 2', async ({ page }) => {
  await openLevel(page, 1);

  await dragBetweenButtons(page, 'Ramp card', 'Slot 1');
  await runUntilText(page, 'Level 1 cleared!');
  await getButton(page, 'Next level').click();

  await expect(getButton(page, 'Slot 1, empty')).toBeVisible();
  expect(await readStoredDocument(page, 'gameProgress')).toMatchObject([
    { game: 'tools', levelsCleared: 1, bestScore: 100 },
  ]);
});

test('a failed run keeps its card, which a tap flips to clear the level', async ({ page }) => {
  await openLevel(page, 2);
  await getButton(page, 'Ramp card').click();
  await getButton(page, 'Slot 1').click();
  await runUntilText(page, 'Try again');
  await getButton(page, 'Retry').click();

  await getButton(page, 'Slot 1, Ramp facing right').click();

  await runUntilText(page, 'Level 2 cleared!');
});

test('a card dragged back to the tray leaves its slot empty', async ({ page }) => {
  await openLevel(page, 1);
  await dragBetweenButtons(page, 'Ramp card', 'Slot 1');

  await dragBetweenButtons(page, 'Slot 1, Ramp', 'Ramp card');

  await expect(getButton(page, 'Slot 1, empty')).toBeVisible();
});

test('the slots and Start fit on a 320 × 568 phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openLevel(page, 24);

  await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 1 });
  expect((await getButton(page, 'Slot 1').boundingBox())?.width).toBeGreaterThanOrEqual(48);
});

test('scrubbing the energy replay empties the spring and keeps the total', async ({ page }) => {
  await openLevel(page, 4);
  await dragBetweenButtons(page, 'Spring card', 'Slot 2');
  await runUntilText(page, 'Level 4 cleared!');
  await getButton(page, 'Energy replay').click();
  const [, initialElasticCount] = await readBlockCounts(page);
  const sliderCenter = await getCenter(page.getByTestId('replay-slider'));

  await dragPointer(page, sliderCenter, await getCenter(getButton(page, 'Close the replay')));

  await expect(getText(page, 'The energy changed form, but none was lost!')).toBeVisible();
  const finalCounts = await readBlockCounts(page);
  expect(initialElasticCount).toBeGreaterThan(0);
  expect(finalCounts[1]).toBe(0);
  expect(finalCounts.reduce((sum, count) => sum + count)).toBe(24);
});
