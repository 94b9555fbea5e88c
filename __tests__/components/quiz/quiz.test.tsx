import { act, fireEvent, screen } from '@testing-library/react-native';
import { getVideoTimeline } from '../../../src/content/getVideoTimeline';
import { getTopic } from '../../../src/content/topics';
import { splitSyllables } from '../../../src/domain/quizSession';
import { DEFAULT_DOCUMENTS } from '../../../src/store/documentFormat';
import type { QuizType } from '../../../src/types/content';
import type { Documents } from '../../../src/types/records';
import { answerQuestion, finishQuiz, getShownQuestion } from '../../../test/answerQuiz';
import { createTopicProgress } from '../../../test/createRecords';
import { advanceTime, pressButton, readStoredDocuments, renderApp } from '../../../test/renderApp';
import { fireVideoEvent, getVideoProps } from '../../../test/videoEvents';

jest.useFakeTimers();

function renderQuiz(type: QuizType, documents: Partial<Documents> = {}, readyPackIds = ['pack-1']) {
  return renderApp({
    route: { name: 'Quiz', params: { topicId: 't1', type } },
    documents,
    readyPackIds,
  });
}

/** Leaves the last explanation open. */
async function answerAllQuestions() {
  for (let index = 0; index < 4; index++) {
    await answerQuestion(true);
    await pressButton('Next question');
  }
  await answerQuestion(true);
}

describe('a topic quiz', () => {
  test('four of five scores 80 and becomes the best score', async () => {
    await renderQuiz('ox');

    await finishQuiz([true, false, true, true, true]);

    expect(screen.getByText('80 pts')).toBeVisible();
    expect((await readStoredDocuments()).topicProgress[0]?.oxBest).toBe(80);
  });

  test('a word quiz earns the stars when the O/X quiz is done', async () => {
    await renderQuiz('word', { topicProgress: [createTopicProgress({ oxBest: 100 })] });

    await finishQuiz([true, true, false, true, true]);

    expect((await readStoredDocuments()).topicProgress[0]?.stars).toBe(2);
  });

  test('a double tap on the last button records one attempt', async () => {
    await renderQuiz('ox');
    await answerAllQuestions();
    const button = screen.getByRole('button', { name: 'See the result' });

    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await advanceTime(1);

    expect((await readStoredDocuments()).quizAttempts).toHaveLength(1);
  });

  test('leaving during the last explanation keeps the score', async () => {
    await renderQuiz('ox');
    await answerAllQuestions();

    await pressButton('Close');

    expect(screen.queryByTestId('question-prompt')).toBeNull();
    expect((await readStoredDocuments()).topicProgress[0]?.oxBest).toBe(100);
  });

  test('leaving in the middle records nothing', async () => {
    await renderQuiz('ox');
    await answerQuestion(false);

    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.queryByTestId('question-prompt')).toBeNull();
    expect(await readStoredDocuments()).toMatchObject({
      topicProgress: [],
      quizAttempts: [],
      missedQuestions: [],
    });
  });

  test('leaving from a screen above returns to the quiz to ask', async () => {
    const { services } = await renderApp({
      route: { name: 'Learn' },
      documents: { topicProgress: [createTopicProgress({ animationWatched: true })] },
      readyPackIds: ['pack-1', 'pack-2'],
    });
    services.packSource.isOffline = true;
    await pressButton(getTopic('t1').title);
    await pressButton('O/X Quiz');
    await answerQuestion(false);
    await pressButton('See it in the lesson');
    await fireVideoEvent('error');
    await pressButton('Download again');

    await pressButton('Go to the lessons');

    expect(screen.getByText('Leave the quiz?')).toBeVisible();
  });

  test('tapping a placed syllable takes it back', async () => {
    await renderQuiz('word');
    const syllable = splitSyllables(getShownQuestion().answer)[0]!;
    fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${syllable}$`) })[0]!);

    await pressButton(`Remove ${syllable}`);

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  test('an answer plays its sound and haptic', async () => {
    const { services } = await renderQuiz('ox');

    await answerQuestion(false);

    expect(services.sound.playSound).toHaveBeenCalledWith('wrong');
    expect(services.haptics.triggerHaptic).toHaveBeenCalledWith('warning');
  });

  test('sound and haptics follow their settings', async () => {
    const { services } = await renderQuiz('ox', {
      settings: { ...DEFAULT_DOCUMENTS.settings, soundOn: false, hapticsOn: false },
    });

    await answerQuestion(true);

    expect(services.sound.playSound).not.toHaveBeenCalled();
    expect(services.haptics.triggerHaptic).not.toHaveBeenCalled();
  });

  test('a miss offers the chapter that teaches it', async () => {
    await renderQuiz('ox');
    const { chapterIndex } = await answerQuestion(false);

    await pressButton('See it in the lesson');

    const expectedMs = Math.round(getVideoTimeline('t1').chapters[chapterIndex]!.startSec * 1000);
    expect(getVideoProps()).toMatchObject({ paused: false, source: { startPosition: expectedMs } });
  });

  test('a miss offers no chapter without the pack', async () => {
    await renderQuiz('ox', {}, []);

    await answerQuestion(false);

    expect(screen.getByText('Not quite!')).toBeVisible();
    expect(screen.queryByText('See it in the lesson')).toBeNull();
  });
});

describe('the review', () => {
  const topicProgress = [createTopicProgress({ oxBest: 40 })];

  async function reviewOneQuestion(isCorrect: boolean) {
    const missedQuestions = [{ questionId: 't1-ox-1', missCount: 1, needsReview: true }];
    await renderApp({ route: { name: 'Review' }, documents: { missedQuestions, topicProgress } });
    await pressButton('Start the review');
    await finishQuiz([isCorrect]);
  }

  test('drops a question that is answered correctly', async () => {
    await reviewOneQuestion(true);

    expect(screen.getByText('Every mistake is fixed!')).toBeVisible();
  });

  test('keeps a question that is missed again', async () => {
    await reviewOneQuestion(false);

    expect(screen.getByText('Questions to review: 1')).toBeVisible();
  });

  test('leaves the best scores unchanged', async () => {
    await reviewOneQuestion(true);

    expect((await readStoredDocuments()).topicProgress).toEqual(topicProgress);
  });
});
