import { fireEvent, screen } from '@testing-library/react-native';
import { getExperiment } from '../../../src/content/experiments';
import { getQuizQuestion } from '../../../src/content/quizQuestions';
import { getTopic } from '../../../src/content/topics';
import type { Documents } from '../../../src/types/records';
import { createExperimentView, createTopicProgress } from '../../../test/createRecords';
import {
  advanceTime,
  changeAppState,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';

jest.useFakeTimers();

const topicProgress = [createTopicProgress({ animationWatched: true, stars: 2 })];

function getSumText(): string {
  return screen.getByTestId('gate-sum').props.children.join('');
}

async function enterAnswer(error = 0) {
  const [first, second] = getSumText().match(/\d+/g)!.map(Number);
  for (const digit of String(first! + second! + error)) {
    await pressButton(digit);
  }
}

async function openSettings(documents: Partial<Documents> = {}) {
  await renderApp({ route: { name: 'Parent' }, documents });
  await enterAnswer();
}

describe('the gate', () => {
  test('a wrong answer loads a new sum', async () => {
    await renderApp({ route: { name: 'Parent' } });
    const firstSum = getSumText();

    await enterAnswer(1);

    expect(getSumText()).not.toBe(firstSum);
  });

  test('closes when the app goes to the background', async () => {
    await openSettings();

    await changeAppState('background');

    expect(screen.getByTestId('gate-sum')).toBeOnTheScreen();
  });

  test('closes when Settings is left', async () => {
    await openSettings();

    await pressButton('Back');
    await pressButton('Parent settings');

    expect(screen.getByTestId('gate-sum')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('stores the sound switch', async () => {
    await openSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Sound' }));
    await advanceTime(1);

    expect((await readStoredDocuments()).settings.soundOn).toBe(false);
  });

  test('cancelling the reset keeps the progress', async () => {
    await openSettings({ topicProgress });

    await pressButton('Reset all progress');
    await pressButton('Cancel');

    expect((await readStoredDocuments()).topicProgress).toEqual(topicProgress);
  });

  test('confirming the reset updates the report', async () => {
    await openSettings({ topicProgress });
    expect(screen.getByLabelText('Stars: 2 / 24')).toBeOnTheScreen();

    await pressButton('Reset all progress');
    await pressButton('Delete progress');

    expect(screen.getByLabelText('Stars: 0 / 24')).toBeOnTheScreen();
  });

  test('suggests a question about the most missed idea', async () => {
    const { id, topicId, chapterIndex } = getQuizQuestion('t3-ox-1');

    await openSettings({ missedQuestions: [{ questionId: id, missCount: 2, needsReview: false }] });

    expect(
      screen.getByText(getTopic(topicId).ideas[chapterIndex]!.parentQuestion),
    ).toBeOnTheScreen();
  });

  test('lists the materials of the first experiment not yet tried', async () => {
    await openSettings({ experimentViews: [createExperimentView({ triedAtHome: true })] });

    expect(
      screen.getByText(getExperiment('e2').summary.materials[0]!, { exact: false }),
    ).toBeOnTheScreen();
  });
});
