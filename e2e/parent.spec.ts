import { expect, test } from '@playwright/test';
import { getExperiment } from '../src/content/experiments';
import { getQuizQuestion } from '../src/content/quizQuestions';
import { getTopic } from '../src/content/topics';
import { PROGRESS_DOCUMENT_NAMES } from '../src/store/documentFormat';
import { FIXTURE_PROGRESS } from '../test/fixtureProgress';
import { getButton, getText, openApp, readStoredDocument } from './support/app';
import { openAppWithPacks } from './support/downloadPack';
import { passParentGate } from './support/parentGate';

const documents = FIXTURE_PROGRESS;

test('acceptance check 12: a reset clears stars and favourites and keeps the packs', async ({
  page,
}) => {
  await openAppWithPacks(page, ['pack-1'], { documents });
  await expect(page.getByTestId('star-counter')).toHaveText('2');
  await getButton(page, 'Parent settings').click();
  await passParentGate(page);

  await getButton(page, 'Reset all progress').click();
  await getButton(page, 'Delete progress').click();
  await expect(getText(page, 'Progress was reset')).toBeVisible();
  await openApp(page);

  await expect(page.getByTestId('star-counter')).toHaveText('0');
  await getButton(page, 'Favourites').click();
  await expect(getText(page, 'Tap the heart to save')).toBeVisible();
  for (const name of PROGRESS_DOCUMENT_NAMES) {
    expect(await readStoredDocument(page, name), name).toBeNull();
  }
  expect(await readStoredDocument(page, 'contentPacks')).toMatchObject([
    { id: 'pack-1', status: 'ready' },
  ]);
});

test('the report has the progress, a question to ask and the next materials', async ({ page }) => {
  const { topicId, chapterIndex } = getQuizQuestion(documents.missedQuestions![0]!.questionId);
  await openApp(page, { route: { name: 'Parent' }, documents });

  await passParentGate(page);

  await expect(page.getByLabel('Lessons done: 1 / 8')).toBeVisible();
  await expect(getText(page, getTopic(topicId).ideas[chapterIndex]!.parentQuestion)).toBeVisible();
  await expect(page.getByText(getExperiment('e2').summary.materials[0]!)).toBeVisible();
});
