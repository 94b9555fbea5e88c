import { allocateBlocks } from '../energyBlocks';
import { getTotalEnergy } from './energyAccount';
import { createSimulation } from './simulation';
import {
  type Placement,
  type Point,
  PUZZLE_ENERGY_KINDS,
  type PuzzleConfig,
  type PuzzleEnergyKind,
  type PuzzleFrame,
  type ToolKind,
} from './types';

export const REPLAY_BLOCK_COUNT = 24;

/** A spring works for five frames, which is too brief to read about or to find with a slider. */
const CAPTION_MARGIN_FRAME_COUNT = 12;
/** From this kinetic energy the ball clearly moves, so rounding must leave it a block. */
const VISIBLE_MOTION_J = 1;
const TRAIL_DOT_SPACING_M = 0.26;
const PREVIEW_STEP_COUNT = 58;

export type ReplayMoment = ToolKind | 'start' | 'falling' | 'rising' | 'slowing' | 'end';

/** Returns the kinds that the run has: elastic needs a spring, and chemical needs a fan. */
export function getReplayKinds(frames: readonly PuzzleFrame[]): PuzzleEnergyKind[] {
  return PUZZLE_ENERGY_KINDS.filter(kind => frames.some(({ energy }) => energy[kind] > 0));
}

/**
 * Returns the block count of each of `kinds`. Elastic, chemical and thermal energy are rounded on
 * their own, so that rounding never recharges a battery or cools the board.
 */
export function getBlockCounts(
  { energy }: PuzzleFrame,
  kinds: readonly PuzzleEnergyKind[],
): number[] {
  const blockEnergyJ = getTotalEnergy(energy) / REPLAY_BLOCK_COUNT;
  const elastic = Math.round(energy.elastic / blockEnergyJ);
  const chemical = Math.round(energy.chemical / blockEnergyJ);
  const unstoredCount = REPLAY_BLOCK_COUNT - elastic - chemical;
  const thermal = Math.min(unstoredCount, Math.round(energy.thermal / blockEnergyJ));
  const mechanicalCount = unstoredCount - thermal;
  const minKineticCount = energy.kinetic >= VISIBLE_MOTION_J ? Math.min(1, mechanicalCount) : 0;
  const [, roundedKinetic = 0] = allocateBlocks(
    [energy.potential, energy.kinetic],
    mechanicalCount,
  );
  const kinetic = Math.max(minKineticCount, roundedKinetic);
  const counts = { potential: mechanicalCount - kinetic, elastic, chemical, kinetic, thermal };
  return kinds.map(kind => counts[kind]);
}

/** Returns the last tool that worked in `frames`. */
export function findLastWorkingTool(frames: readonly PuzzleFrame[]): ToolKind | null {
  return frames.reduce<ToolKind | null>((tool, frame) => frame.workingTool ?? tool, null);
}

function getEnergyRange(frames: readonly PuzzleFrame[], kind: PuzzleEnergyKind): number {
  const energies = frames.map(({ energy }) => energy[kind]);
  return Math.max(...energies) - Math.min(...energies);
}

/** Names the energy transfer that is happening at `frameIndex`. */
export function getReplayMoment(frames: readonly PuzzleFrame[], frameIndex: number): ReplayMoment {
  const frame = frames[frameIndex];
  const nextFrame = frames[frameIndex + 1];
  if (!frame || !nextFrame) {
    return 'end';
  }
  if (frameIndex < CAPTION_MARGIN_FRAME_COUNT) {
    return 'start';
  }
  const nearbyFrames = frames.slice(
    frameIndex - CAPTION_MARGIN_FRAME_COUNT,
    frameIndex + CAPTION_MARGIN_FRAME_COUNT,
  );
  const workingTool = findLastWorkingTool(nearbyFrames);
  if (workingTool) {
    return workingTool;
  }
  if (getEnergyRange(nearbyFrames, 'thermal') >= getEnergyRange(nearbyFrames, 'potential')) {
    return 'slowing';
  }
  return nextFrame.ball.y > frame.ball.y ? 'rising' : 'falling';
}

/** Returns evenly spaced points along the ball's path. */
export function getTrail(frames: readonly PuzzleFrame[]): Point[] {
  const trail: Point[] = [];
  for (const { ball } of frames) {
    const lastDot = trail[trail.length - 1];
    if (!lastDot || Math.hypot(ball.x - lastDot.x, ball.y - lastDot.y) >= TRAIL_DOT_SPACING_M) {
      trail.push(ball);
    }
  }
  return trail;
}

/** Returns the start of the ball's path, too short to give a solution away. */
export function getPreviewTrail(config: PuzzleConfig, placements: readonly Placement[]): Point[] {
  const simulation = createSimulation(config, placements);
  for (let stepIndex = 0; stepIndex < PREVIEW_STEP_COUNT; stepIndex++) {
    simulation.step();
  }
  return getTrail(simulation.frames);
}
