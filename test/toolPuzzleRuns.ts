import { createSimulation } from '../src/domain/toolPuzzle/simulation';
import type { Placement, PuzzleConfig, PuzzleFrame } from '../src/domain/toolPuzzle/types';

/** Returns every frame of a complete run. */
export function simulateRun(
  config: PuzzleConfig,
  placements: readonly Placement[],
): readonly PuzzleFrame[] {
  const simulation = createSimulation(config, placements);
  let frame = simulation.step();
  while (!frame.outcome) {
    frame = simulation.step();
  }
  return simulation.frames;
}

export function getFinalFrame(frames: readonly PuzzleFrame[]): PuzzleFrame {
  return frames[frames.length - 1]!;
}
