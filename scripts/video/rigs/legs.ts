import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Action } from './action';
import type { Gait } from './gait';
import {
  clampValue,
  getSide,
  mixValues,
  mixPoints,
  SIDES,
  type Point,
  type Side,
} from './geometry';
import { drawLimb, solveLimb, type Limb, type LimbSpec, type LimbStyle } from './limb';
import { drawLumps, type Lump } from './lumps';

/** Beyond this `facing`, both shoes point the same way. */
const PROFILE_FACING = 0.45;
const MAX_PITCH = 0.5;

export interface LegSpec extends LimbSpec {
  ankleHeight: number;
  /** Half the distance between the feet, from the front and in profile. */
  frontStance: number;
  profileStance: number;
  stepHeight: number;
  /** How far the rear foot steps back for `push` and `pull`. */
  braceLength: number;
}

export interface Foot {
  ankle: Point;
  /** Positive lowers the toe. */
  pitch: number;
}

export interface Leg {
  side: Side;
  limb: Limb;
  toeSide: Side;
  pitch: number;
}

export interface LegInput {
  action: Action;
  gait: Gait;
  getHip: (side: Side) => Point;
  /** Moves a foot to a sitting or kneeling position. */
  adjustFoot: (foot: Foot, side: Side, toeSide: Side) => Foot;
}

export function mixFeet(from: Foot, to: Foot, fraction: number): Foot {
  return {
    ankle: mixPoints(from.ankle, to.ankle, fraction),
    pitch: mixValues(from.pitch, to.pitch, fraction),
  };
}

/** Returns both legs in ground coordinates, the far one first. */
export function solveLegs(spec: LegSpec, { action, gait, getHip, adjustFoot }: LegInput): Leg[] {
  const { facing, brace, airborne } = action;
  const profile = clampValue(Math.abs(facing) / PROFILE_FACING);
  const stance = mixValues(spec.frontStance, spec.profileStance, profile);
  const legs = SIDES.map(side => {
    const toeSide = Math.abs(facing) > PROFILE_FACING / 2 ? getSide(facing) : side;
    const step = gait.getFootstep(side);
    const braceWeight = side === action.direction ? 0 : brace;
    const lift =
      step.lift * (gait.isRunning ? 1.7 : 1) + 1.6 * braceWeight * (1 - braceWeight) + airborne / 2;
    const standingFoot = {
      ankle: {
        x: side * (stance + spec.braceLength * (braceWeight + airborne / 2)) + step.offset,
        y: -spec.ankleHeight - lift * spec.stepHeight,
      },
      pitch: MAX_PITCH * (step.pitch * toeSide * (step.pitch * toeSide > 0 ? 1 : 0.6) + airborne),
    };
    const { ankle, pitch } = adjustFoot(standingFoot, side, toeSide);
    const pole = { x: mixValues(side * 0.45, getSide(facing), profile), y: -0.5 };
    return { side, toeSide, pitch, limb: solveLimb(spec, getHip(side), ankle, pole) };
  });
  return facing > 0 ? legs.reverse() : legs;
}

/** `shoe` has its ankle at the origin and its toe to the right. */
export function drawLeg(
  context: SKRSContext2D,
  { limb, toeSide, pitch }: Leg,
  style: LimbStyle,
  shoe: readonly Lump[],
): void {
  drawLimb(context, limb, style);
  const rotation = toeSide > 0 ? pitch : Math.PI - pitch;
  drawLumps(context, shoe, { ...limb.end, rotation, mirror: toeSide });
}
