import { fireEvent, screen } from '@testing-library/react-native';
import * as PuzzleStageModule from '../../../src/components/games/toolPuzzle/PuzzleStage';
import {
  advanceTime,
  changeAppState,
  fireLayout,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';

jest.useFakeTimers();

/** Longer than a run of level 1 together with the reaction that follows it. */
const RUN_DURATION_MS = 2000;

async function openLevel(levelIndex: number) {
  const { services } = await renderApp({ route: { name: 'ToolPuzzle', params: { levelIndex } } });
  fireLayout('puzzle-stage', { width: 358, height: 690 });
  return services;
}

/** Activates a card or a slot as a screen reader does. */
function activateTarget(testID: string) {
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

function placeRamp() {
  activateTarget('card-ramp');
  activateTarget('slot-0');
}

async function waitForResult() {
  await advanceTime(RUN_DURATION_MS);
  await advanceTime(RUN_DURATION_MS);
}

async function runToResult() {
  await pressButton('Start');
  await waitForResult();
}

async function failThreeTimes() {
  for (let failureCount = 0; failureCount < 3; failureCount++) {
    await runToResult();
    await pressButton('Retry');
  }
}

test('saves the score when the bell rings', async () => {
  await openLevel(1);
  placeRamp();

  await runToResult();

  expect((await readStoredDocuments()).gameProgress).toMatchObject([
    { game: 'tools', levelsCleared: 1, bestScore: 100 },
  ]);
});

test('rings the bell once', async () => {
  const services = await openLevel(1);
  placeRamp();

  await runToResult();

  expect(services.sound.playSound.mock.calls.filter(([name]) => name === 'bell')).toHaveLength(1);
});

test('says "Try again" when the ball falls', async () => {
  await openLevel(1);

  await runToResult();

  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

test('lets 데굴이 cheer before the result covers the board', async () => {
  await openLevel(1);
  placeRamp();
  await pressButton('Start');

  await advanceTime(RUN_DURATION_MS);

  expect(screen.getByTestId('degul-happy')).toBeOnTheScreen();
  expect(screen.queryByText('Level 1 cleared!')).toBeNull();
});

test('does not render the stage while the ball moves', async () => {
  const renderStage = jest.spyOn(PuzzleStageModule, 'PuzzleStage');
  await openLevel(1);
  await pressButton('Start');
  const renderCountAtStart = renderStage.mock.calls.length;

  await advanceTime(1000);

  expect(renderCountAtStart).toBeGreaterThan(0);
  expect(renderStage).toHaveBeenCalledTimes(renderCountAtStart);
});

test('holds the run in the background until the child resumes', async () => {
  await openLevel(1);
  await pressButton('Start');

  await changeAppState('background');
  await changeAppState('active');
  await waitForResult();

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('returns to the cards when the run is stopped', async () => {
  await openLevel(1);
  placeRamp();
  await pressButton('Start');

  await pressButton('Stop');

  expect(screen.getByLabelText('Slot 1, Ramp facing right')).toBeOnTheScreen();
});

test('marks the slot when the child takes the hint after three failures', async () => {
  await openLevel(1);
  await failThreeTimes();

  await pressButton('Hint');

  expect(screen.getByLabelText('Slot 1, empty, hinted')).toBeOnTheScreen();
});

test('stops the demonstration when the child takes a card', async () => {
  await openLevel(1);
  expect(screen.getByTestId('demonstration-hand')).toBeOnTheScreen();

  activateTarget('card-ramp');

  expect(screen.queryByTestId('demonstration-hand')).toBeNull();
});

test('introduces an invention before its first level', async () => {
  await openLevel(21);

  expect(screen.getByText('Geojunggi, the crane')).toBeOnTheScreen();
});

test('the pause dialog does not open over an introduction', async () => {
  await openLevel(21);

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('the result hides the board from screen readers', async () => {
  await openLevel(1);

  await runToResult();

  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

describe('the energy replay', () => {
  beforeEach(async () => {
    await openLevel(1);
    await runToResult();
    await pressButton('Energy replay');
  });

  test('starts with all the energy stored in height', () => {
    expect(screen.getByLabelText(/Potential 24, Kinetic 0/i)).toBeOnTheScreen();
  });

  test('plays to the end of the run', async () => {
    await pressButton('Play slowly');
    await waitForResult();

    expect(screen.getByText('The energy changed form, but none was lost!')).toBeOnTheScreen();
  });

  test('closes to the result', async () => {
    await pressButton('Close the replay');

    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });
});
