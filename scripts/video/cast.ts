// The rigs, bound to a frame so that each character breathes, blinks and speaks its own lines.
import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Speaker } from '../../src/types/content';
import { animateValue, getPulse, type Keyframe } from './animation';
import * as rigs from './rigs';
import type { Frame } from './scene';

const HOP_SEC = 0.5;
const SQUASH_SEC = 0.22;
const MAX_SQUASH = 0.1;

export type ScenePose<Pose> = Omit<Pose, 'time'>;

function bindRig<Pose extends rigs.CharacterPose>(
  speaker: Speaker,
  drawRig: (context: SKRSContext2D, pose: Pose) => void,
) {
  return (frame: Frame, pose: ScenePose<Pose>): void => {
    const defaults = { time: frame.videoTimeSec, isTalking: frame.speaker === speaker };
    drawRig(frame.context, { ...defaults, ...pose } as Pose);
  };
}

export const drawDegul = bindRig('degul', rigs.drawDegul);
export const drawJjirit = bindRig('jjirit', rigs.drawJjirit);
export const drawOwl = bindRig('owl', rigs.drawOwl);
export const drawAdult = bindRig('adult', rigs.drawAdult);

/** Returns the pose fields that walk a character through keyframes of its x position. */
export function animateWalk(
  timeSec: number,
  keyframes: readonly Keyframe<number>[],
): { x: number; walk?: rigs.Walk } {
  const x = animateValue(timeSec, keyframes);
  const nextIndex = keyframes.findIndex(([keyframeSec]) => keyframeSec > timeSec);
  if (nextIndex <= 0) {
    return { x };
  }
  return { x, walk: { fromX: keyframes[nextIndex - 1]![1], toX: keyframes[nextIndex]![1] } };
}

/** Returns the pose fields of hops that leave the ground at `takeOffTimes`, with a crouch first. */
export function animateHops(timeSec: number, takeOffTimes: readonly number[], height = 60) {
  let jump = 0;
  let squash = 0;
  for (const takeOffSec of takeOffTimes) {
    jump += height * getPulse(timeSec, takeOffSec, HOP_SEC);
    squash += getPulse(timeSec, takeOffSec - SQUASH_SEC, SQUASH_SEC);
    squash += getPulse(timeSec, takeOffSec + HOP_SEC, SQUASH_SEC);
  }
  return { jump, squash: MAX_SQUASH * Math.min(1, squash) };
}
