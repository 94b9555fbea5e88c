import { expect, test, type Page } from '@playwright/test';
import { getBalloonLevel } from '../src/content/gameLevels/balloonLevels';
import { getButton, getCenter, getText, openApp, readStoredDocument } from './support/app';

const PAUSE_LEAD_MS = 60_000;

/** Opens a level with the pointer on the heat button, and stops the clock for exact input times. */
async function openLevel(page: Page, levelIndex: number) {
  await page.clock.install();
  await openApp(page, { route: { name: 'Balloon', params: { levelIndex } } });
  await expect(page.getByTestId('balloon')).toBeVisible();
  const { x, y } = await getCenter(getButton(page, 'Hold to heat'));
  await page.mouse.move(x, y);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
}

test('acceptance check 11: three contacts end the attempt and the level does not clear', async ({
  page,
}) => {
  // The storms of level 3 line the top of the sky.
  await openLevel(page, 3);

  await page.mouse.down();
  await page.clock.runFor(14_000);
  await page.mouse.up();
  await page.clock.resume();

  await expect(getText(page, 'Try again')).toBeVisible();
  await expect(page.getByLabel('Lives left: 0')).toBeVisible();
  await expect(getButton(page, 'Next level')).toHaveCount(0);
  expect(await readStoredDocument(page, 'gameProgress')).toBeNull();
});

test('holding and releasing the heat button lands the balloon at the goal', async ({ page }) => {
  await openLevel(page, 1);

  for (const [index, durationSec] of getBalloonLevel(1).config.solutionSec.entries()) {
    await (index % 2 === 0 ? page.mouse.down() : page.mouse.up());
    await page.clock.runFor(durationSec * 1000);
  }
  await page.clock.resume();

  await expect(getText(page, 'Level 1 cleared!')).toBeVisible();
  await expect
    .poll(() => readStoredDocument(page, 'gameProgress'))
    .toMatchObject([{ game: 'balloon', levelsCleared: 1, bestScore: 100 }]);
});
