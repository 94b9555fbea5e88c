import { screen } from '@testing-library/react-native';
import { answerQuestion, finishQuiz } from '../../../test/answerQuiz';
import {
  advanceTime,
  changeAppState,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';

jest.useFakeTimers();

async function startRound() {
  await renderApp({ route: { name: 'QuizGame' } });
  await pressButton('Start');
}

test('a correct answer earns 10 plus the whole seconds left', async () => {
  await startRound();
  await advanceTime(4500);

  await answerQuestion(true);

  expect(screen.getByText('25 pts')).toBeVisible();
});

test('a timeout counts as wrong', async () => {
  await startRound();

  await advanceTime(20_200);

  expect(screen.getByText('Time is up!')).toBeVisible();
  expect(screen.getByText('0 pts')).toBeVisible();
});

test('the timer stops during an explanation', async () => {
  await startRound();
  await advanceTime(1500);
  await answerQuestion(true);

  await advanceTime(3000);

  expect(screen.getByTestId('seconds-left')).toHaveTextContent('18');
});

test('the timer stops in the background until the child resumes', async () => {
  await startRound();
  await advanceTime(1500);

  await changeAppState('background');
  await changeAppState('active');
  await advanceTime(3000);
  await pressButton('Resume');

  expect(screen.getByTestId('seconds-left')).toHaveTextContent('18');
});

describe('the question whether to leave', () => {
  beforeEach(async () => {
    await startRound();
    await answerQuestion(true);
    await pressButton('Next');
    await advanceTime(1500);
    await pressButton('Close');
  });

  test('stops the timer', async () => {
    await advanceTime(3000);

    expect(screen.getByTestId('seconds-left', { includeHiddenElements: true })).toHaveTextContent(
      '18',
    );
  });

  test('is not replaced by the pause dialog in the background', async () => {
    await changeAppState('background');
    await changeAppState('active');

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });
});

test('a round is recorded without topic stars', async () => {
  await startRound();

  await finishQuiz(Array.from({ length: 10 }, (_, index) => index < 5));

  expect(await readStoredDocuments()).toMatchObject({
    topicProgress: [],
    quizAttempts: [{ topicId: null, type: 'game', correct: 5, total: 10 }],
    gameProgress: [{ game: 'quiz', levelsCleared: 1 }],
  });
});
