import { screen } from '@testing-library/react-native';
import type { GameProgress } from '../../../src/types/records';
import { pressButton, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const gameProgress: GameProgress[] = [
  { game: 'toss', levelsCleared: 2, bestScore: 180, lastLevel: 2, levelBestScores: [100, 80] },
];

test('a card shows the levels cleared and the best score', async () => {
  await renderApp({ route: { name: 'Games' }, documents: { gameProgress } });

  expect(
    screen.getByRole('button', { name: /^Candy toss.*2 \/ 15 levels, Best 180/ }),
  ).toBeOnTheScreen();
});

test('a game without its pack leads to that pack', async () => {
  await renderApp({ route: { name: 'Games' } });

  await pressButton('Hot-air balloon');

  expect(screen.getByTestId('pack-card-pack-3')).toHaveTextContent(/Download this one/);
});

test('the map unlocks only the level after the last cleared one', async () => {
  await renderApp({
    route: { name: 'Games' },
    documents: { gameProgress },
    readyPackIds: ['pack-2'],
  });

  await pressButton('Candy toss');

  expect(screen.getByRole('button', { name: /^Level 3,/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Level 4,/ })).toBeDisabled();
});
