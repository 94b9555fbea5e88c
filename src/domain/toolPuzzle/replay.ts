import { allocateBlocks } from '../energyBlocks';
import { createSimulation } from './simulation';
import {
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
/** A ball whose height varies less than this within the margin is rolling or resting. */
const LEVEL_MOTION_LIMIT_M = 0.15;
const TRAIL_DOT_SPACING_M = 0.26;
const PREVIEW_STEP_COUNT = 48;

export type ReplayMoment = ToolKind | 'start' | 'falling' | 'rising' | 'slowing' | 'end';

/** Returns the kinds that the run has: elastic needs a spring, and chemical needs a fan. */
export function getReplayKinds(frames: readonly PuzzleFrame[]): PuzzleEnergyKind[] {
  return PUZZLE_ENERGY_KINDS.filter(kind => frames.some(({ energy }) => energy[kind] > 0));
}

export function getBlockCounts(frame: PuzzleFrame, kinds: readonly PuzzleEnergyKind[]): number[] {
  return allocateBlocks(
    kinds.map(kind => frame.energy[kind]),
    REPLAY_BLOCK_COUNT,
  );
}

/** Returns the last tool that worked in `frames`. */
export function findLastWorkingTool(frames: readonly PuzzleFrame[]): ToolKind | null {
  return frames.reduce<ToolKind | null>((tool, frame) => frame.workingTool ?? tool, null);
}

/** Names the energy transfer that is happening at `frameIndex`. */
export function getReplayMoment(frames: readonly PuzzleFrame[], frameIndex: number): ReplayMoment {
  const previousFrame = frames[frameIndex - 1];
  const nextFrame = frames[frameIndex + 1];
  if (!previousFrame || !nextFrame) {
    return previousFrame ? 'end' : 'start';
  }
  const nearbyFrames = frames.slice(
    Math.max(0, frameIndex - CAPTION_MARGIN_FRAME_COUNT),
    frameIndex + CAPTION_MARGIN_FRAME_COUNT,
  );
  const workingTool = findLastWorkingTool(nearbyFrames);
  if (workingTool) {
    return workingTool;
  }
  const heights = nearbyFrames.map(({ ball }) => ball.y);
  if (Math.max(...heights) - Math.min(...heights) < LEVEL_MOTION_LIMIT_M) {
    return 'slowing';
  }
  return nextFrame.ball.y > previousFrame.ball.y ? 'rising' : 'falling';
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

/** Returns the start of the ball's path on the empty board. */
export function getPreviewTrail(config: PuzzleConfig): Point[] {
  const simulation = createSimulation(config, []);
  for (let stepIndex = 0; stepIndex < PREVIEW_STEP_COUNT; stepIndex++) {
    simulation.step();
  }
  return getTrail(simulation.frames);
}
