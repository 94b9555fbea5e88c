import { fireEvent, screen } from '@testing-library/react-native';
import { getBalloonLevel } from '../../../src/content/gameLevels/balloonLevels';
import {
  advanceTime,
  changeAppState,
  fireLayout,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';

jest.useFakeTimers();

/** Its storms line the top of the sky, so a balloon that keeps heating meets three of them. */
const STORM_LEVEL_INDEX = 3;
const THIRD_STORM_TIME_MS = 14_000;

async function openLevel(levelIndex: number) {
  await renderApp({ route: { name: 'Balloon', params: { levelIndex } } });
  fireLayout('balloon-board', { width: 390, height: 540 });
}

function toggleHeat() {
  fireEvent(screen.getByRole('button', { name: 'Hold to heat' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

test('the demonstration hand leaves at the first heating', async () => {
  await openLevel(1);
  expect(screen.getByTestId('demonstration-hand')).toBeOnTheScreen();

  toggleHeat();
  await advanceTime(100);

  expect(screen.queryByTestId('demonstration-hand')).toBeNull();
});

test("VoiceOver's double tap starts the burner", async () => {
  await openLevel(1);

  fireEvent(screen.getByRole('button', { name: 'Hold to heat' }), 'accessibilityTap');
  await advanceTime(100);

  expect(screen.queryByTestId('demonstration-hand')).toBeNull();
});

test('a landing with three lives saves 100 points', async () => {
  await openLevel(1);

  for (const durationSec of getBalloonLevel(1).config.solutionSec) {
    toggleHeat();
    await advanceTime(durationSec * 1000);
  }

  expect((await readStoredDocuments()).gameProgress).toMatchObject([{ levelBestScores: [100] }]);
});

test('a retry after losing every life shows the safe route', async () => {
  await openLevel(STORM_LEVEL_INDEX);
  toggleHeat();
  await advanceTime(THIRD_STORM_TIME_MS);

  await pressButton('Retry');

  expect(screen.getByLabelText('Lives left: 3')).toBeOnTheScreen();
  expect(screen.getAllByTestId('route-dot').length).toBeGreaterThan(0);
});

test('a marker announces the island while it is off screen', async () => {
  await openLevel(1);

  expect(screen.getAllByTestId('course-marker')).toHaveLength(1);
});

test('the flight stands still in the background', async () => {
  await openLevel(STORM_LEVEL_INDEX);
  toggleHeat();
  await advanceTime(100);

  await changeAppState('background');
  await advanceTime(THIRD_STORM_TIME_MS);
  await changeAppState('active');
  await pressButton('Resume');

  expect(screen.getByLabelText('Lives left: 3')).toBeOnTheScreen();
});
