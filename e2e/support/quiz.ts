import { expect, type Page } from '@playwright/test';
import { QUIZ_QUESTIONS } from '../../src/content/quizQuestions';
import type { QuizQuestion } from '../../src/types/content';
import { getAnswerLabels } from '../../test/getAnswerLabels';

/** Answers the question on the screen and leaves its explanation open. */
export async function answerQuestion(page: Page, isCorrect: boolean): Promise<QuizQuestion> {
  const prompt = await page.getByTestId('question-prompt').textContent();
  const question = QUIZ_QUESTIONS.find(candidate => candidate.prompt === prompt)!;
  for (const name of getAnswerLabels(question, isCorrect)) {
    await page.getByRole('button', { name }).first().click();
  }
  return question;
}

export async function dismissExplanation(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: /^(Next question|See the result)$/ });
  await button.click();
  await expect(button).toHaveCount(0);
}

export async function finishQuiz(page: Page, outcomes: readonly boolean[]): Promise<void> {
  for (const isCorrect of outcomes) {
    await answerQuestion(page, isCorrect);
    await dismissExplanation(page);
  }
}
