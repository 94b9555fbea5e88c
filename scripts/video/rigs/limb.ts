import type { SKRSContext2D } from '@napi-rs/canvas';
import { clampValue, getAngle, getDistance, mixPoints, movePoint, type Point } from './geometry';
import { drawTube, type TubeStyle } from './tube';

const POLE_GAIN = 2.5;

export interface LimbSpec {
  /** Both bones together. */
  length: number;
  /** The limb stretches up to this distance, and beyond it falls short of its target. */
  maxReach: number;
  /** The smallest joint offset as a fraction of the reach, so that it never looks rigid. */
  minBend: number;
}

export interface Limb {
  root: Point;
  joint: Point;
  end: Point;
}

export interface LimbStyle extends TubeStyle {
  /** The fraction of each bone that curves into the joint: 1 is a rubber hose. */
  roundness: number;
}

/** Two-bone inverse kinematics. The joint bends towards the direction `pole`. */
export function solveLimb(spec: LimbSpec, root: Point, target: Point, pole: Point): Limb {
  const angle = getAngle(root, target);
  const reach = Math.min(spec.maxReach, getDistance(root, target));
  const end = movePoint(root, angle, reach);
  const boneOffset = Math.sqrt(Math.max(0, spec.length ** 2 - reach ** 2)) / 2;
  const normal = angle + Math.PI / 2;
  // A limb that lines up with `pole` is foreshortened, so the joint changes sides without a jump.
  const alignment = Math.cos(normal) * pole.x + Math.sin(normal) * pole.y;
  const offset =
    Math.max(boneOffset, reach * spec.minBend) * clampValue(alignment * POLE_GAIN, -1, 1);
  return { root, joint: movePoint(mixPoints(root, end, 0.5), normal, offset), end };
}

export function drawLimb(context: SKRSContext2D, limb: Limb, style: LimbStyle): void {
  const { root, joint, end } = limb;
  const curveStart = mixPoints(joint, root, style.roundness);
  const curveEnd = mixPoints(joint, end, style.roundness);
  drawTube(context, style, () => {
    context.moveTo(root.x, root.y);
    context.lineTo(curveStart.x, curveStart.y);
    context.quadraticCurveTo(joint.x, joint.y, curveEnd.x, curveEnd.y);
    context.lineTo(end.x, end.y);
  });
}
