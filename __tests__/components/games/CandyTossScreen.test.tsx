import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getCandyTossLevel } from '../../../src/content/gameLevels/candyTossLevels';
import {
  advanceTime,
  changeAppState,
  fireLayout,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';

jest.useFakeTimers();

const SHOT_DURATION_MS = 3500;
const LEVER_BOARD_Y = 400;
const STEPS_TO_SOLUTION = 8;

async function openLevel(levelIndex: number) {
  const app = await renderApp({ route: { name: 'CandyToss', params: { levelIndex } } });
  fireLayout('toss-board', { width: 390, height: 480 });
  return app;
}

async function launchCandy() {
  await pressButton('Launch!');
  await advanceTime(SHOT_DURATION_MS);
}

async function aimAtFirstPouch() {
  for (let stepIndex = 0; stepIndex < STEPS_TO_SOLUTION; stepIndex++) {
    await pressButton('Increase Fulcrum position');
  }
}

test('a hit on the second try saves 80 points', async () => {
  await openLevel(1);
  await launchCandy();
  await aimAtFirstPouch();

  await launchCandy();

  expect(screen.getByText(getCandyTossLevel(1).config.successMessage)).toBeOnTheScreen();
  expect((await readStoredDocuments()).gameProgress).toMatchObject([{ levelBestScores: [80] }]);
});

test('a miss leaves its arc and gives a hint', async () => {
  await openLevel(1);

  await launchCandy();

  expect(screen.getAllByTestId('shot-arc')).toHaveLength(1);
  expect(screen.getByText(/^Too short!/)).toBeOnTheScreen();
});

test('a retry after three misses previews the range', async () => {
  await openLevel(4);
  expect(screen.queryByText(/^Range/)).toBeNull();
  await launchCandy();
  await launchCandy();
  await launchCandy();

  await pressButton('Retry');

  expect(screen.getByText(/^Range/)).toBeOnTheScreen();
});

test('a second press during a shot uses no further candy', async () => {
  await openLevel(1);

  await pressButton('Launch!');
  await pressButton('Launch!');

  expect(screen.getByLabelText('Candies left: 2')).toBeOnTheScreen();
});

test('a drag above the lever sets the steepest angle', async () => {
  await openLevel(1);

  fireGestureHandler(getByGestureTestId('aim-drag'), [{ x: 90 }, { x: 60 }, { x: 40, y: 0 }]);
  await advanceTime(1);

  expect(screen.getByTestId('angle-value')).toHaveTextContent('75°');
});

test('a drag along the lever moves the fulcrum and keeps the angle', async () => {
  await openLevel(1);

  fireGestureHandler(
    getByGestureTestId('aim-drag'),
    [120, 130, 140, 380].map(x => ({ x, y: LEVER_BOARD_Y })),
  );
  await advanceTime(1);

  expect(screen.getByText('Candy arm 224 cm')).toBeOnTheScreen();
  expect(screen.getByTestId('angle-value')).toHaveTextContent('45°');
});

test('a shot stands still in the background', async () => {
  await openLevel(1);
  await pressButton('Launch!');

  await changeAppState('background');
  await advanceTime(SHOT_DURATION_MS);

  expect(screen.queryByTestId('shot-arc', { includeHiddenElements: true })).toBeNull();
});
