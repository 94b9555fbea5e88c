import { expect, test, type Page } from '@playwright/test';
import { STAGE_WIDTH } from '../src/components/labs/stage/stageGeometry';
import { dragPointer, getButton, getCenter, openApp, readStoredDocument } from './support/app';

/** A run is simulated frame by frame, so it takes longer on a busy machine. */
const RUN_TIMEOUT_MS = 45_000;

async function openLab(page: Page, topicId: string) {
  await openApp(page, { route: { name: 'Lab', params: { topicId } } });
}

/** Drags the handle `name` by an offset in stage units. */
async function dragHandle(page: Page, name: string, deltaX: number, deltaY: number) {
  const handle = page.getByTestId(`lab-handle-${name}`);
  // Waits until the handle has stopped moving.
  await handle.hover();
  const from = await getCenter(handle);
  const scale = (await page.getByTestId('lab-stage').boundingBox())!.width / STAGE_WIDTH;
  await dragPointer(page, from, { x: from.x + deltaX * scale, y: from.y + deltaY * scale });
}

async function expectCompletion(page: Page, topicId: string, challengeId: string) {
  await expect(getButton(page, 'Next challenge')).toBeVisible({ timeout: RUN_TIMEOUT_MS });
  await expect
    .poll(() => readStoredDocument(page, 'labProgress'))
    .toEqual([{ topicId, completedChallengeIds: [challengeId] }]);
}

test('dragging the crate to the flag does work', async ({ page }) => {
  await openLab(page, 't1');

  await dragHandle(page, 'crate', 120, 0);

  await expectCompletion(page, 't1', 'push-crate');
});

test('dragging one apple up three cells makes three blocks', async ({ page }) => {
  await openLab(page, 't2');

  await dragHandle(page, 'basket', 0, -132);

  await expectCompletion(page, 't2', 'three-blocks');
});

test('dragging the owl to half the distance balances the seesaw', async ({ page }) => {
  await openLab(page, 't3');

  await dragHandle(page, 'load', -68, 0);

  await expectCompletion(page, 't3', 'balance-owl');
});

test('dragging the jar up lifts it to the deck', async ({ page }) => {
  await openLab(page, 't4');

  await dragHandle(page, 'effort', 0, -90);

  await expectCompletion(page, 't4', 'lift-by-hand');
});

test('dragging three items into their baskets sorts them', async ({ page }) => {
  await openLab(page, 't5');

  await dragHandle(page, 'pinwheel', -64, 208);
  await dragHandle(page, 'drum', 72, 88);
  await dragHandle(page, 'sun', 246, 228);

  await expectCompletion(page, 't5', 'sort-lively');
});

test('releasing the ball at the top pushes the box to the third mark', async ({ page }) => {
  await openLab(page, 't6');

  await dragHandle(page, 'ball', -40, -120);

  await expectCompletion(page, 't6', 'reach-three');
});

test('dragging the track to the ground turns every block kinetic', async ({ page }) => {
  await openLab(page, 't7');

  await dragHandle(page, 'point2', 0, 80);
  await getButton(page, 'Go!').click();

  await expectCompletion(page, 't7', 'all-kinetic');
});

test('dragging three parts into the chain lights a lamp', async ({ page }) => {
  await openLab(page, 't8');

  await dragHandle(page, 'sun', 0, 120);
  await dragHandle(page, 'solarPanel', 0, 120);
  await dragHandle(page, 'led', 120, 120);
  await getButton(page, 'Switch on').click();

  await expectCompletion(page, 't8', 'solar-lamp');
});
