import {
  animateValue,
  blendGestures,
  clampValue,
  CLAY_COLORS,
  type DegulPose,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBlock,
  drawDegul,
  drawDistanceLine,
  drawDust,
  drawGroundShadow,
  drawJjirit,
  type Frame,
  getDegulRadius,
  getProgress,
  getPulse,
  type Keyframe,
  type Sound,
} from '../../../scripts/video';
import { drawCrate } from '../shared/props';
import { PROPS_ART } from './park';

const DEGUL_SIZE = 170;
const BALL_RADIUS = getDegulRadius(DEGUL_SIZE);
const START_X = 205;
const CONTACT_X = 450;
const SPEED_UP_SEC = 0.4;
const BASE_SPEED = 130;
const BLOCK_SIZE = 56;
const SPEED_ARROW_LENGTH = 92;
const DISTANCE_LINE_Y = 16;
const PUSHER_OFFSET = 76;
const BACK_OFF = { distance: 46, durationSec: 0.6 };
export const CRATE_SIZE = 130;
export const CRATE_START_X = CONTACT_X + BALL_RADIUS;
/** The slide of the first run, which has one block of kinetic energy. */
export const UNIT_DISTANCE = 116;

/** `speed` and `mass` are multiples of those of the first run. A heavier ball is not Degul. */
export interface CrateRun {
  startSec: number;
  speed: number;
  mass: number;
}

/** Constant friction on the crate absorbs the kinetic energy, so the slide grows as m v². */
export function solveCrateRun({ startSec, speed, mass }: CrateRun) {
  const pixelsPerSec = BASE_SPEED * speed;
  const energy = mass * speed ** 2;
  const slide = UNIT_DISTANCE * energy;
  const cruiseX = START_X + (pixelsPerSec * SPEED_UP_SEC) / 2;
  const contactSec = startSec + SPEED_UP_SEC + (CONTACT_X - cruiseX) / pixelsPerSec;
  const stopSec = contactSec + (2 * slide) / pixelsPerSec;
  const keyframes: Keyframe<number>[] = [
    [startSec, START_X],
    [startSec + SPEED_UP_SEC, cruiseX, 'in'],
    [contactSec, CONTACT_X, 'linear'],
    [stopSec, CONTACT_X + slide, 'out'],
  ];
  return { energy, contactSec, stopSec, keyframes };
}

export function listRunSounds(run: CrateRun): Sound[] {
  const { contactSec } = solveCrateRun(run);
  return [
    { name: 'roll', atSec: run.startSec },
    { name: 'bump', atSec: contactSec },
    { name: 'slide', atSec: contactSec + 0.1 },
  ];
}

/** Jjirit pushes the heavy ball only while it speeds up. */
function drawPusher(frame: Frame, run: CrateRun, ballX: number): void {
  const releaseSec = run.startSec + SPEED_UP_SEC;
  const releaseX = animateValue(releaseSec, solveCrateRun(run).keyframes);
  const target = { x: Math.min(ballX, releaseX) - BALL_RADIUS, y: -BALL_RADIUS - 10 };
  drawJjirit(frame, {
    x: target.x - PUSHER_OFFSET,
    y: 0,
    size: 140,
    facing: 0.8,
    target,
    gesture: blendGestures(frame.timeSec, [
      [run.startSec - 0.6, 'push'],
      [releaseSec, 'present'],
    ]),
  });
}

function drawBall(frame: Frame, run: CrateRun, x: number, pose: Partial<DegulPose>): void {
  const { timeSec } = frame;
  const { contactSec, stopSec } = solveCrateRun(run);
  if (run.mass > 1) {
    drawPusher(frame, run, x);
    drawGroundShadow(frame, { x, y: 0, width: 2 * BALL_RADIUS });
    drawArtPart(frame.context, PROPS_ART, 'bowling-ball', {
      x,
      y: -BALL_RADIUS,
      rotation: (x - START_X) / BALL_RADIUS,
    });
    return;
  }
  const unfoldSec = stopSec + 0.3;
  const unfolding = getProgress(timeSec, unfoldSec, BACK_OFF.durationSec);
  const ballX = x - BACK_OFF.distance * unfolding;
  drawDegul(frame, {
    x: ballX,
    y: 0,
    size: DEGUL_SIZE,
    facing: 0.4 * (1 - unfolding),
    curl: getProgress(timeSec, run.startSec - 0.6, 0.5) - unfolding,
    sit: unfolding > 0 ? 1 : 0,
    rollDistance: x - START_X,
    squash: 0.06 * getPulse(timeSec, contactSec, 0.2),
    ...pose,
  });
}

/** Draws one run along y = 0. Each block turns into work as the crate slides one unit. */
export function drawCrateRun(frame: Frame, run: CrateRun, pose: Partial<DegulPose> = {}): void {
  const { timeSec } = frame;
  const { energy, contactSec, keyframes } = solveCrateRun(run);
  const x = animateValue(timeSec, keyframes);
  const slide = Math.max(0, x - CONTACT_X);
  const crateX = CRATE_START_X + CRATE_SIZE / 2 + slide;
  drawGroundShadow(frame, { x: crateX, y: 0, width: CRATE_SIZE * 1.1 });
  drawCrate(frame, { x: crateX, y: -CRATE_SIZE / 2, size: CRATE_SIZE });
  drawDust(frame, { x: crateX, y: 0, atSec: contactSec, radius: 70 });
  drawBall(frame, run, x, pose);
  drawDistanceLine(frame, {
    from: { x: CRATE_START_X, y: DISTANCE_LINE_Y },
    to: { x: CRATE_START_X + slide, y: DISTANCE_LINE_Y },
  });
  for (let index = 0; index < energy; index++) {
    drawBlock(frame, {
      x: x + (index - (energy - 1) / 2) * (BLOCK_SIZE + 4),
      y: -2 * BALL_RADIUS - 34,
      size: BLOCK_SIZE,
      kind: 'kinetic',
      nextKind: 'work',
      changeProgress: clampValue(slide / UNIT_DISTANCE - index),
      fromSec: run.startSec + 0.1,
    });
  }
}

/** Draws the starting speed as an arrow in front of the waiting ball. */
export function drawSpeedArrow(frame: Frame, run: CrateRun, fromSec: number): void {
  drawArrow(frame, {
    x: START_X + BALL_RADIUS + 44,
    y: -BALL_RADIUS,
    angle: DIRECTIONS.right,
    length: SPEED_ARROW_LENGTH * run.speed,
    color: CLAY_COLORS.green,
    fromSec,
    toSec: run.startSec + 0.1,
  });
}
