import { expect, test, type Page } from '@playwright/test';
import { EXPERIMENTS, getExperiment } from '../src/content/experiments';
import { getVideoTimeline } from '../src/content/getVideoTimeline';
import { getButton, getText, openApp, readStoredDocument } from './support/app';
import { openAppWithPacks } from './support/downloadPack';
import { getPositionSec, pressPlay, scrubTo, waitForPosition } from './support/video';

const EXPERIMENT = getExperiment('e1');
const TIMELINE = getVideoTimeline('e1');

async function playFrom(page: Page, fraction: number) {
  await openAppWithPacks(page, ['pack-1']);
  await getButton(page, 'Experiments').click();
  await getButton(page, EXPERIMENT.title).click();
  await scrubTo(page, fraction);
  await pressPlay(page);
  await getButton(page, 'I promise').click();
}

test('acceptance check 7: exactly 14 experiments, each with materials, steps and principle', async ({
  page,
}) => {
  // The list mounts only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 2400 });
  await openApp(page);
  await getButton(page, 'Experiments').click();
  await expect(page.getByTestId('experiment-card')).toHaveCount(14);

  for (const { title, summary } of EXPERIMENTS) {
    await getButton(page, title).click();
    await page.getByRole('tab', { name: 'Summary note' }).click();
    for (const text of [summary.materials[0]!, summary.steps[0]!, summary.principle]) {
      await expect(getText(page, text)).toBeVisible();
    }
    await getButton(page, 'Back').click();
  }
});

test('acceptance check 8: watching to 95% shows the tick in the list', async ({ page }) => {
  await playFrom(page, 0.88);
  await waitForPosition(page, TIMELINE.durationSec * 0.95);

  await getButton(page, 'Back').click();

  await expect(getButton(page, EXPERIMENT.title).getByTestId('badge-tick')).toBeVisible();
});

test('the position is restored after a restart', async ({ page }) => {
  await playFrom(page, 0.6);
  await getButton(page, 'Back').click();

  await openApp(page, { route: { name: 'Experiment', params: { experimentId: 'e1' } } });

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(TIMELINE.durationSec * 0.6 - 2);
});

test('the video stops for a prediction and the result chapter answers it', async ({ page }) => {
  const { label, response } = EXPERIMENT.prediction.choices[0]!;
  await playFrom(page, (TIMELINE.predictionSec - 1.5) / TIMELINE.durationSec);

  await getButton(page, label).click();
  await page.getByRole('tab', { name: TIMELINE.chapters.at(-2)!.title }).click();

  await expect(getText(page, response)).toBeVisible();
});

test('"I tried it at home" is stored', async ({ page }) => {
  await openApp(page, { route: { name: 'Experiment', params: { experimentId: 'e1' } } });
  await page.getByRole('tab', { name: 'Summary note' }).click();

  await page.getByRole('checkbox', { name: 'I tried it at home' }).click();

  await expect
    .poll(() => readStoredDocument(page, 'experimentViews'))
    .toMatchObject([{ triedAtHome: true }]);
});
