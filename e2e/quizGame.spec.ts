import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, readStoredDocument } from './support/app';
import { dismissExplanation, finishQuiz } from './support/quiz';

test('a round with one timeout and nine correct answers is recorded', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { route: { name: 'QuizGame' } });
  await getButton(page, 'Start').click();
  await expect(page.getByTestId('seconds-left')).toBeVisible();

  await page.clock.runFor(20_500);
  await expect(getText(page, 'Time is up!')).toBeVisible();
  await dismissExplanation(page);
  await finishQuiz(page, Array(9).fill(true));

  await expect(getText(page, '9 of 10 correct')).toBeVisible();
  const [progress] = (await readStoredDocument(page, 'gameProgress'))!;
  expect(progress).toMatchObject({ game: 'quiz', levelsCleared: 1 });
  await expect(getText(page, `${progress!.bestScore} pts`)).toBeVisible();
});
