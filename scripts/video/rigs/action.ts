import { EXPRESSIONS, type Expression } from './expressions';
import { clampValue, getOscillation, getSide, type Side } from './geometry';
import { GESTURES, type GestureName, type GestureWeights } from './gestures';
import type { CharacterPose } from './pose';

const BREATHING_FREQUENCY_HZ = 1 / 2.4;
const FULLY_AIRBORNE_JUMP_PX = 60;

/** What a pose and its gestures ask of any rig, with defaults applied. */
export interface Action {
  weights: GestureWeights;
  facing: number;
  /** The side that the character acts towards. */
  direction: Side;
  expression: Expression;
  lean: number;
  /** 0 to 1: the stance of `push` and `pull`. */
  brace: number;
  /** 0 to 1. */
  airborne: number;
  /** -1 to 1. */
  breath: number;
}

export function listGestures(weights: GestureWeights): [GestureName, number][] {
  return (Object.entries(weights) as [GestureName, number][]).filter(([, weight]) => weight > 0);
}

export function resolveAction(pose: CharacterPose): Action {
  const { gesture = {}, facing = 0, jump = 0, time } = pose;
  const weights: GestureWeights = typeof gesture === 'string' ? { [gesture]: 1 } : gesture;
  const direction = getSide(facing || (pose.target ? pose.target.x - pose.x : 1));
  let { lean = 0, expression } = pose;
  let brace = 0;
  for (const [name, weight] of listGestures(weights)) {
    const definition = GESTURES[name];
    lean += (definition.lean ?? 0) * direction * weight;
    brace += definition.isBraced ? weight : 0;
    expression ??= weight > 0.5 ? definition.expression : undefined;
  }
  return {
    weights,
    facing: clampValue(facing, -1, 1),
    direction,
    expression: EXPRESSIONS[expression ?? 'happy'],
    lean,
    brace: clampValue(brace),
    airborne: clampValue(jump / FULLY_AIRBORNE_JUMP_PX),
    breath: getOscillation(time, BREATHING_FREQUENCY_HZ),
  };
}
