import { expect, type Page } from '@playwright/test';
import { FIXTURE_PROGRESS } from '../../test/fixtureProgress';
import type { TourLeg } from './tourContext';

const RUN_TIMEOUT_MS = 60_000;

function waitForResult(page: Page): Promise<void> {
  return expect(page.getByRole('dialog')).toBeVisible({ timeout: RUN_TIMEOUT_MS });
}

export const tourGames: TourLeg = async ({ page, t, open, press, reach }) => {
  await open({ name: 'Games' }, FIXTURE_PROGRESS);
  await reach('games');
  await press(t('games.names.quiz'));
  await reach('quiz-game-rules');
  await press(t('quizGame.start'));
  await reach('quiz-game');
  await press(t('games.pause'));
  await reach('game-paused');
  await open({ name: 'LevelMap', params: { game: 'toss' } });
  await reach('level-map');

  await open({ name: 'ToolPuzzle', params: { levelIndex: 1 } });
  await reach('tool-puzzle-first');
  await press(t('toolPuzzle.start'));
  await waitForResult(page);
  await reach('level-failed');
  await press(t('games.retry'));
  await page.getByTestId('card-ramp').click();
  await page.getByTestId('slot-0').click();
  await press(t('toolPuzzle.start'));
  await waitForResult(page);
  await reach('level-cleared');
  await press(t('toolPuzzle.replay.open'));
  await reach('energy-replay');
  await open({ name: 'ToolPuzzle', params: { levelIndex: 24 } });
  await reach('tool-puzzle-last');

  for (const levelIndex of [1, 15]) {
    await open({ name: 'CandyToss', params: { levelIndex } });
    await reach(`candy-toss-${levelIndex}`);
    await open({ name: 'Balloon', params: { levelIndex } });
    await reach(`balloon-${levelIndex}`);
  }
};
