import { expect, test, type Page } from '@playwright/test';
import { getVideoTimeline } from '../src/content/getVideoTimeline';
import { getTopic } from '../src/content/topics';
import { createTopicProgress } from '../test/createRecords';
import { getButton, getText, openApp, readStoredDocument } from './support/app';
import { openAppWithPacks } from './support/downloadPack';
import { answerQuestion, finishQuiz } from './support/quiz';
import { getPositionSec, getVideo, pressPlay, scrubTo, waitForPosition } from './support/video';

async function openFirstTopic(page: Page, oxBest?: number) {
  const topicProgress =
    oxBest === undefined ? [] : [createTopicProgress({ animationWatched: true, oxBest })];
  await openAppWithPacks(page, ['pack-1'], { documents: { topicProgress } });
  await getButton(page, 'Learn').click();
  await getButton(page, getTopic('t1').title).click();
}

async function watchToEnd(page: Page) {
  await scrubTo(page, 0.97);
  await pressPlay(page);
  await expect(getButton(page, 'O/X Quiz')).toBeVisible();
}

test('acceptance check 1: a first launch has 0 stars, no favourite and no progress record', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId('star-counter')).toHaveText('0');

  await getButton(page, 'Favourites').click();

  await expect(getText(page, 'Tap the heart to save')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('acceptance check 5: four of five O/X answers score 80 with two stars', async ({ page }) => {
  await openFirstTopic(page);
  await watchToEnd(page);
  await getButton(page, 'O/X Quiz').click();

  await finishQuiz(page, [true, true, false, true, true]);

  await expect(getText(page, '80 pts')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stars: 2' })).toBeVisible();
  expect(await readStoredDocument(page, 'topicProgress')).toMatchObject([
    { animationWatched: true, oxBest: 80 },
  ]);
});

test('acceptance check 6: a retry that scores 60 keeps oxBest at 80', async ({ page }) => {
  await openFirstTopic(page, 80);
  await getButton(page, 'O/X Quiz').click();

  await finishQuiz(page, [true, false, false, true, true]);

  await expect(getText(page, '60 pts')).toBeVisible();
  expect(await readStoredDocument(page, 'topicProgress')).toMatchObject([{ oxBest: 80 }]);
});

test('the stars of both quizzes are on Home after a restart', async ({ page }) => {
  await openFirstTopic(page, 100);
  await getButton(page, 'Word Quiz').click();
  await finishQuiz(page, [true, true, true, true, true]);

  await openApp(page);

  await expect(page.getByTestId('star-counter')).toHaveText('3');
});

test('full screen keeps the video playing from its position', async ({ page }) => {
  await openFirstTopic(page);
  await scrubTo(page, 0.5);
  await pressPlay(page);
  const positionSec = await getPositionSec(page);

  await getButton(page, 'Full screen').click();

  await waitForPosition(page, positionSec + 1);
  expect((await getVideo(page).boundingBox())?.width).toBe(page.viewportSize()?.width);
});

test('a missed question plays the chapter that teaches it', async ({ page }) => {
  await openFirstTopic(page, 0);
  await getButton(page, 'O/X Quiz').click();
  const { chapterIndex } = await answerQuestion(page, false);

  await getButton(page, 'See it in the lesson').click();

  const { startSec } = getVideoTimeline('t1').chapters[chapterIndex]!;
  await waitForPosition(page, startSec);
  expect(await getPositionSec(page)).toBeLessThan(startSec + 10);
});

test('a missed question waits in the review until it is answered correctly', async ({ page }) => {
  await openApp(page, { route: { name: 'Quiz', params: { topicId: 't1', type: 'ox' } } });
  await finishQuiz(page, [false, true, true, true, true]);
  await openApp(page, { route: { name: 'Learn' } });
  await getButton(page, 'Mistake review, questions: 1').click();
  await getButton(page, 'Start the review').click();

  await finishQuiz(page, [true]);

  await expect(getText(page, 'Every mistake is fixed!')).toBeVisible();
  expect(await readStoredDocument(page, 'topicProgress')).toMatchObject([{ oxBest: 80 }]);
});
