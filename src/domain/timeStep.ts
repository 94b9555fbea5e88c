export const TIME_STEP_SEC = 1 / 60;

/** A longer frame slows the simulation down, so a pause cannot skip an obstacle or a timeout. */
const MAX_FRAME_DELTA_MS = 50;
/** Keeps floating-point error in the accumulated time from postponing a due step. */
const ROUNDING_TOLERANCE_SEC = 1e-9;

export interface StepSchedule {
  stepCount: number;
  /** The time to carry over into the next frame. */
  remainderSec: number;
}

/** Converts a frame's duration to a whole number of fixed steps. A first frame's delta is null. */
export function scheduleSteps(remainderSec: number, frameDeltaMs: number | null): StepSchedule {
  'worklet';
  const deltaSec = Math.min(MAX_FRAME_DELTA_MS, Math.max(0, frameDeltaMs ?? 0)) / 1000;
  const availableSec = remainderSec + deltaSec;
  const stepCount = Math.floor((availableSec + ROUNDING_TOLERANCE_SEC) / TIME_STEP_SEC);
  return { stepCount, remainderSec: availableSec - stepCount * TIME_STEP_SEC };
}
