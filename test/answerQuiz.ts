import { fireEvent, screen } from '@testing-library/react-native';
import { QUIZ_QUESTIONS } from '../src/content/quizQuestions';
import type { QuizQuestion } from '../src/types/content';
import { getAnswerLabels } from './getAnswerLabels';
import { advanceTime, pressButton } from './renderApp';

export function getShownQuestion(): QuizQuestion {
  const prompt = screen.getByTestId('question-prompt').props.children.join('');
  return QUIZ_QUESTIONS.find(question => question.prompt === prompt)!;
}

/** Answers the question on the screen and leaves its explanation open. */
export async function answerQuestion(isCorrect: boolean): Promise<QuizQuestion> {
  const question = getShownQuestion();
  for (const name of getAnswerLabels(question, isCorrect)) {
    // A placed tile of a repeated syllable matches too, and precedes the tray.
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  }
  await advanceTime(1);
  return question;
}

export async function finishQuiz(outcomes: readonly boolean[]): Promise<void> {
  for (const [index, isCorrect] of outcomes.entries()) {
    await answerQuestion(isCorrect);
    await pressButton(index < outcomes.length - 1 ? 'Next question' : 'See the result');
  }
}
