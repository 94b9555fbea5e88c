import {
  applyCamera,
  drawBackground,
  drawGroundShadow,
  drawGroup,
  type Frame,
  type Point,
} from '../../../scripts/video';
import { drawSafeDistance } from '../shared/safetyGear';
import { NECK_DOWN, ROCKET, type RocketPose, VINEGAR_FILL } from './rocket';

export interface LaunchPad extends Point {
  /** The scale of the rocket in this shot. */
  scale: number;
}

export const WIDE_PAD: LaunchPad = { x: 1040, y: 596, scale: 0.56 };
export const CLOSE_PAD: LaunchPad = { x: 800, y: 622, scale: 1.15 };
export const SAFE_ADULT = { x: 310, y: 596, size: 400, hasGoggles: true };
export const SAFE_DEGUL = { x: 122, y: 604, size: 200, facing: 0.5, hasGoggles: true };
const CLOSE_CAMERA = { x: 924, y: 436, zoom: 1.8 };
const CONE = { x: 440, y: 620 };

/** Draws the sand pad enlarged. The caller goes on drawing in screen coordinates. */
export function drawCloseField(frame: Frame): void {
  drawGroup(frame, {}, () => {
    applyCamera(frame, CLOSE_CAMERA);
    drawBackground(frame, 'video/backgrounds/field');
  });
}

export function drawSafetyLine(frame: Frame, fromSec?: number): void {
  drawSafeDistance(frame, { ...CONE, hazardX: WIDE_PAD.x - 70, text: '10 m', fromSec });
}

export function drawPadShadow(frame: Frame, pad: LaunchPad, elevation = 0): void {
  drawGroundShadow(frame, { ...pad, width: 170 * pad.scale, elevation });
}

/** Returns the pose of the loaded rocket standing on its legs. */
export function getStandingRocket({ x, y, scale }: LaunchPad) {
  const pose = { x, y: y - ROCKET.legReach * scale, scale, rotation: NECK_DOWN };
  return { ...pose, fill: VINEGAR_FILL, hasCork: true } satisfies RocketPose;
}
