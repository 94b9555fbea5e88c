import { screen } from '@testing-library/react-native';
import { getLab } from '../../../src/content/labs';
import {
  advanceTime,
  changeAppState,
  fireLayout,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';

jest.useFakeTimers();

const [PUSH_CRATE, PUSH_BOULDER, CARRY_CRATE] = getLab('t1').challenges;
const CRATE_RUN_MS = 2000;

async function openLab(topicId: string, completedChallengeIds: string[] = []) {
  await renderApp({
    route: { name: 'Lab', params: { topicId } },
    documents: { labProgress: [{ topicId, completedChallengeIds }] },
  });
  fireLayout('lab-stage-area', { width: 360, height: 340 });
  await advanceTime(50);
}

async function readCompletedIds() {
  return (await readStoredDocuments()).labProgress[0]?.completedChallengeIds;
}

async function pushCrate() {
  await pressButton('Move right');
  await advanceTime(CRATE_RUN_MS);
}

const NEXT_ITEM = 'Look at the next thing';

test.each([
  ['t1', ['Move right'], 2000],
  ['t2', ['Raise', 'Raise', 'Raise'], 1200],
  ['t3', ['Move left', 'Move left', 'Move left'], 2500],
  ['t4', ['Raise'], 1200],
  [
    't5',
    [
      NEXT_ITEM,
      'Put in basket: Light',
      NEXT_ITEM,
      'Put in basket: Kinetic',
      NEXT_ITEM,
      NEXT_ITEM,
      NEXT_ITEM,
      'Put in basket: Sound',
    ],
    100,
  ],
  ['t6', ['Raise', 'Raise', 'Go!'], 2500],
  ['t7', ['Lower', 'Lower', 'Lower', 'Lower', 'Go!'], 2500],
  ['t8', ['Sunlight', 'Solar panel', 'LED bulb', 'Switch on'], 5500],
])('buttons alone complete the first challenge of %s', async (topicId, labels, durationMs) => {
  await openLab(topicId);

  for (const label of labels) {
    await pressButton(label);
    await advanceTime(50);
  }
  await advanceTime(durationMs);

  expect(await readCompletedIds()).toEqual([getLab(topicId).challenges[0]!.id]);
});

test('explains a completed challenge', async () => {
  await openLab('t1');

  await pushCrate();

  expect(screen.getByText(PUSH_CRATE!.explanation)).toBeOnTheScreen();
});

test('sets the next challenge after the explanation', async () => {
  await openLab('t1');
  await pushCrate();
  await advanceTime(1000);

  await pressButton('Next challenge');

  expect(screen.getByText(PUSH_BOULDER!.prompt)).toBeOnTheScreen();
});

test('resumes at the first challenge that is not completed', async () => {
  await openLab('t1', [PUSH_CRATE!.id, PUSH_BOULDER!.id]);

  expect(screen.getByText(CARRY_CRATE!.prompt)).toBeOnTheScreen();
});

test('opens in free play when every challenge is completed', async () => {
  await openLab('t1', [PUSH_CRATE!.id, PUSH_BOULDER!.id, CARRY_CRATE!.id]);

  expect(screen.getByText(getLab('t1').freePlayPrompt)).toBeOnTheScreen();
});

test('offers the challenges again from free play', async () => {
  await openLab('t1', [PUSH_CRATE!.id, PUSH_BOULDER!.id, CARRY_CRATE!.id]);

  await pressButton('Play again');

  expect(screen.getByText(PUSH_CRATE!.prompt)).toBeOnTheScreen();
});

test('starting over returns the stage to its first state', async () => {
  await openLab('t2');
  await pressButton('Add an apple');
  await advanceTime(50);

  await pressButton('Start over');
  await advanceTime(50);

  expect(screen.getByText('Apples: 1. Drag the basket up')).toBeOnTheScreen();
});

test('shows live numbers and units under Learn more', async () => {
  await openLab('t1');
  await pressButton('Learn more');

  await pressButton('Pick up the crate');
  await advanceTime(1000);
  await advanceTime(250);

  expect(screen.getByText(/20 N × 1 m = 20 J/)).toBeOnTheScreen();
});

test('hides the demonstration hand after the first action', async () => {
  await openLab('t2');
  expect(screen.getByTestId('demonstration-hand')).toBeOnTheScreen();

  await pressButton('Raise');

  expect(screen.queryByTestId('demonstration-hand')).toBeNull();
});

test('does not simulate in the background', async () => {
  await openLab('t1');
  await pressButton('Move right');

  await changeAppState('background');
  await advanceTime(CRATE_RUN_MS);

  expect(await readCompletedIds()).toEqual([]);
});
