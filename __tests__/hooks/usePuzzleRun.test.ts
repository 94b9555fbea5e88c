import { act, renderHook } from '@testing-library/react-native';
import { getToolPuzzleLevel } from '../../src/content/gameLevels/toolPuzzleLevels';
import { createSession, type PuzzleSession } from '../../src/domain/toolPuzzle/session';
import { usePuzzleRun } from '../../src/hooks/usePuzzleRun';
import { simulateRun } from '../../test/toolPuzzleRuns';

jest.mock('../../src/hooks/useFeedback', () => ({ useFeedback: () => jest.fn() }));
jest.mock('../../src/hooks/useIsScreenActive', () => ({ useIsScreenActive: () => true }));

const RUN_DURATION_MS = 8000;
const { config } = getToolPuzzleLevel(24);
const SESSION: PuzzleSession = {
  ...createSession(config),
  phase: 'running',
  placements: config.solution,
};

test.each([30, 60, 120])('records the same run at %i Hz', frameRateHz => {
  const frameCallbacks: ((timeMs: number) => void)[] = [];
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(callback => frameCallbacks.push(callback));
  const onFinish = jest.fn();
  renderHook(() => usePuzzleRun(SESSION, false, onFinish));

  act(() => {
    for (let timeMs = 0; timeMs < RUN_DURATION_MS; timeMs += 1000 / frameRateHz) {
      frameCallbacks.splice(0).forEach(callback => callback(timeMs));
    }
  });

  expect(onFinish.mock.calls).toEqual([
    [{ frames: simulateRun(config, config.solution), outcome: 'bell' }],
  ]);
});
