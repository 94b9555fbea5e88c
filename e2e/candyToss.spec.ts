import { expect, test, type Page } from '@playwright/test';
import {
  dragPointer,
  getButton,
  getCenter,
  getText,
  openApp,
  readStoredDocument,
} from './support/app';

const SLIDER_THUMB_SIZE = 30;

/** Drags the thumb to `fulcrumRatio`, on the slider's range of 0.2 to 0.8. */
async function dragFulcrum(page: Page, fulcrumRatio: number) {
  const slider = page.getByTestId('fulcrum-slider');
  const center = await getCenter(slider);
  const travelWidth = (await slider.boundingBox())!.width - SLIDER_THUMB_SIZE;
  const x = center.x + ((fulcrumRatio - 0.5) / 0.6) * travelWidth;
  await dragPointer(page, { ...center, x: center.x - travelWidth / 4 }, { ...center, x });
}

test('acceptance check 10: at 45° a computed range at the pouch centre clears the level', async ({
  page,
}) => {
  await openApp(page, { route: { name: 'CandyToss', params: { levelIndex: 1 } } });
  await expect(page.getByTestId('angle-value')).toHaveText('45°');

  await dragFulcrum(page, 0.55);
  await expect(getText(page, 'Pouch at 5.5 m')).toBeVisible();
  await expect(getText(page, 'Range 5.5 m')).toBeVisible();
  await getButton(page, 'Launch!').click();

  await expect(getText(page, 'Level 1 cleared!')).toBeVisible();
  await expect
    .poll(() => readStoredDocument(page, 'gameProgress'))
    .toMatchObject([{ game: 'toss', levelsCleared: 1, bestScore: 100 }]);
});

test('dragging the angle handle clears a level whose fulcrum is locked', async ({ page }) => {
  await openApp(page, { route: { name: 'CandyToss', params: { levelIndex: 3 } } });
  const handle = await getCenter(page.getByTestId('angle-handle'));

  await dragPointer(page, handle, { x: handle.x - 47, y: handle.y - 40 });
  await expect(page.getByTestId('angle-value')).toHaveText(/^(69|70|71|72)°$/);
  await getButton(page, 'Launch!').click();

  await expect(getText(page, 'Level 3 cleared!')).toBeVisible();
});

test('three misses end the attempt without clearing the level', async ({ page }) => {
  await openApp(page, { route: { name: 'CandyToss', params: { levelIndex: 1 } } });

  for (const tryCount of [2, 1, 0]) {
    await getButton(page, 'Launch!').click();
    await expect(page.getByLabel(`Candies left: ${tryCount}`)).toBeVisible();
  }

  await expect(getText(page, 'Try again')).toBeVisible();
  expect(await readStoredDocument(page, 'gameProgress')).toBeNull();
});
