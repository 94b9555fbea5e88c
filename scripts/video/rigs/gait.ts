import { clampValue, getSmoothstep, mixValues, type Side } from './geometry';
import type { WalkerPose } from './pose';

const RUNNING_STEP_FACTOR = 1.6;
/** Half the distance, in steps, that the body covers while a foot is in the air. */
const WALKING_HALF_SWING = 0.5;
const RUNNING_HALF_SWING = 0.68;

export interface Footstep {
  /** Along the ground from the foot's standing position, in rig units. */
  offset: number;
  /** 0 on the ground and 1 at the top of the swing. */
  lift: number;
  /** 1 at toe-off and -1 at heel strike, signed by the direction of travel. */
  pitch: number;
}

export interface Gait {
  getFootstep: (side: Side) => Footstep;
  /** -1 to 1: how far the right foot is ahead on the x axis. */
  swing: number;
  /** 0 to 1: how far the feet are apart. */
  spread: number;
  /** -1 to 1: the direction of travel, faded in and out over the first and last step. */
  motion: number;
  isRunning: boolean;
}

const STANDING_GAIT: Gait = {
  getFootstep: () => ({ offset: 0, lift: 0, pitch: 0 }),
  swing: 0,
  spread: 0,
  motion: 0,
  isRunning: false,
};

/**
 * Divides `pose.walk` into whole steps near `nominalStepLength` rig units. A foot moves only while
 * it is lifted, and both feet are in their standing position at either end.
 */
export function solveGait(pose: WalkerPose, scale: number, nominalStepLength: number): Gait {
  const { walk, rotation = 0 } = pose;
  if (!walk || walk.fromX === walk.toX) {
    return STANDING_GAIT;
  }
  const { fromX, toX, isRunning = false } = walk;
  const distance = (toX - fromX) / Math.cos(rotation) / scale;
  const direction = Math.sign(distance);
  const preferredLength = nominalStepLength * (isRunning ? RUNNING_STEP_FACTOR : 1);
  const stepCount = Math.max(1, Math.round(Math.abs(distance) / preferredLength));
  const position = stepCount * clampValue((pose.x - fromX) / (toX - fromX));
  const halfSwing = isRunning ? RUNNING_HALF_SWING : WALKING_HALF_SWING;
  const limitToWalk = (steps: number) => clampValue(steps, 0, stepCount);

  function getFootstep(side: Side): Footstep {
    // The leading foot passes the body at even positions and the trailing foot at odd ones.
    const parity = side === direction ? 0 : 1;
    const passing = 2 * Math.round((position - parity) / 2) + parity;
    const swingStart = limitToWalk(passing - halfSwing);
    const swingLength = limitToWalk(passing + halfSwing) - swingStart;
    const progress = swingLength > 0 ? clampValue((position - swingStart) / swingLength) : 0;
    const footprint = mixValues(
      limitToWalk(passing - 1),
      limitToWalk(passing + 1),
      getSmoothstep(progress),
    );
    const amplitude = Math.min(1, swingLength);
    return {
      offset: ((footprint - position) * distance) / stepCount,
      lift: Math.sin(Math.PI * progress) * amplitude,
      pitch: Math.sin(2 * Math.PI * progress) * amplitude * direction,
    };
  }

  const envelope = getSmoothstep(2 * Math.min(position, stepCount - position));
  const swing = Math.sin(Math.PI * position) * envelope;
  return { getFootstep, swing, spread: swing ** 2, motion: direction * envelope, isRunning };
}
