import {
  CLAY_COLORS,
  type DegulPose,
  drawArrow,
  drawDegul,
  drawJjirit,
  drawOwl,
  type Frame,
  type GestureWeights,
  getDegulRadius,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import {
  BLOCK_COUNT,
  DEGUL_SIZE,
  drawTrack,
  getBallCenter,
  getSlope,
  getSurfacePoint,
  HIGH_HILL,
  RELEASE_X,
  type RollState,
} from './track';
import { drawValley, GROUND_Y } from './valley';

export const START = getBallCenter(RELEASE_X);
export const TRAY = { x: 616, y: 178, slotCount: BLOCK_COUNT, size: 50 };
export const SPEED_TAG = { x: 150, y: 570, tone: 'dark' } as const;
const ARROW_LENGTH_PER_SPEED = 0.17;

export function drawSite(frame: Frame, lookAt: Point, gesture: GestureWeights): void {
  const summit = getSurfacePoint(HIGH_HILL.x + 80);
  drawValley(frame);
  drawTrack(frame);
  drawOwl(frame, { ...summit, size: 190, facing: -0.5, lookAt, target: lookAt, gesture });
}

export function drawBall(frame: Frame, state: RollState, pose: Partial<DegulPose>): void {
  const { x, rollDistance } = state;
  drawDegul(frame, {
    ...getSurfacePoint(x),
    rotation: getSlope(x),
    size: DEGUL_SIZE,
    curl: 1,
    rollDistance,
    hasShadow: false,
    ...pose,
  });
}

export function drawSpeedArrow(frame: Frame, { x, speed }: RollState): void {
  const angle = getSlope(x) + (speed < 0 ? Math.PI : 0);
  const tail = offsetPoint(getBallCenter(x), { x: getDegulRadius(DEGUL_SIZE) + 6, y: 0 }, angle);
  const length = ARROW_LENGTH_PER_SPEED * Math.abs(speed);
  drawArrow(frame, { ...tail, angle, length, thickness: 26, color: CLAY_COLORS.green });
}

export function drawBlockCounter(frame: Frame, gesture: GestureWeights): void {
  drawJjirit(frame, { x: 1090, y: GROUND_Y + 14, size: 200, facing: -0.5, target: TRAY, gesture });
}
