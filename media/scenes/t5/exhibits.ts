import {
  animateHops,
  blendGestures,
  clampValue,
  type DegulPose,
  DIRECTIONS,
  drawArt,
  drawArtPart,
  drawDegul,
  drawDust,
  drawGroundShadow,
  type Frame,
  getArcPoint,
  getProgress,
  getPulse,
  mixValues,
} from '../../../scripts/video';
import { drawCoilSpring } from '../shared/coilSpring';
import { EXHIBITS_ART, GROUND_Y } from './fair';

export const EXHIBIT_XS = { rock: 250, spring: 590, riceBall: 910 };
/** The release time of an exhibit that stays still. */
export const NEVER_SEC = Infinity;
export const ROCK_FALL_SEC = 0.42;
export const BITE_INTERVAL_SEC = 0.45;
export const BITE_COUNT = 3;
export const RICE_BALL_LIFT_SEC = 0.6;

const LEDGE = { hingeOffset: -106, y: GROUND_Y - 226, thickness: 22 };
const ROCK_WIDTH = 120;
const WALNUT_HEIGHT = 62;
const KERNEL_HEIGHT = 22;
const SPRING = {
  baseHeight: 56,
  compressedLength: 72,
  restLength: 170,
  periodSec: 0.6,
  decaySec: 0.9,
};
const RICE_BALL = { x: EXHIBIT_XS.riceBall, y: GROUND_Y - 172 };
const EATER = { x: 1110, size: 270, mouth: { x: 1030, y: GROUND_Y - 106 } };

/** The ledge swings away at `releaseSec`, and the rock falls freely and cracks a walnut. */
export function drawRockExhibit(frame: Frame, releaseSec: number): void {
  const { context, timeSec } = frame;
  const x = EXHIBIT_XS.rock;
  const impactSec = releaseSec + ROCK_FALL_SEC;
  const crack = getProgress(timeSec, impactSec, 0.35, 'out');
  const fall = getProgress(timeSec, releaseSec, ROCK_FALL_SEC, 'in');
  const fallenY = mixValues(LEDGE.y - LEDGE.thickness / 2, GROUND_Y - WALNUT_HEIGHT, fall);
  const rockY =
    fallenY + (WALNUT_HEIGHT - KERNEL_HEIGHT) * getProgress(timeSec, impactSec, 0.1, 'out');
  drawGroundShadow(frame, { x: x - 50, y: GROUND_Y, width: 240 });
  drawArtPart(context, EXHIBITS_ART, 'ledge-post', { x, y: GROUND_Y });
  const rotation = DIRECTIONS.down * getProgress(timeSec, releaseSec, 0.22, 'out');
  drawArtPart(context, EXHIBITS_ART, 'ledge', { x: x + LEDGE.hingeOffset, y: LEDGE.y, rotation });
  drawArtPart(context, EXHIBITS_ART, 'kernel', { x, y: GROUND_Y, opacity: 4 * crack });
  drawArt(context, 'video/props/boulder', {
    x,
    y: rockY,
    width: ROCK_WIDTH,
    anchor: { x: 0.5, y: 0.97 },
  });
  for (const side of [-1, 1]) {
    drawArtPart(context, EXHIBITS_ART, 'walnut-half', {
      x: x + side * (70 * crack - 3),
      y: GROUND_Y - 22 * crack - 30 * getPulse(timeSec, impactSec, 0.35),
      rotation: side * 1.4 * crack,
      flipX: side > 0,
    });
  }
  drawDust(frame, { x, y: GROUND_Y, atSec: impactSec });
}

/** The clamps open at `releaseSec`, and the spring rings as a damped oscillator. */
export function drawSpringExhibit(frame: Frame, releaseSec: number): void {
  const { context, timeSec } = frame;
  const x = EXHIBIT_XS.spring;
  const freeSec = Math.max(0, timeSec - releaseSec);
  const displacement =
    Math.exp(-freeSec / SPRING.decaySec) * Math.cos((2 * Math.PI * freeSec) / SPRING.periodSec);
  const length = mixValues(SPRING.restLength, SPRING.compressedLength, displacement);
  const baseY = GROUND_Y - SPRING.baseHeight;
  drawGroundShadow(frame, { x, y: GROUND_Y, width: 260 });
  drawCoilSpring(frame, {
    x,
    y: baseY,
    angle: DIRECTIONS.up,
    length,
    radius: 56,
    turnCount: 4,
    wireWidth: 12,
  });
  drawArtPart(context, EXHIBITS_ART, 'spring-base', { x, y: GROUND_Y });
  drawArtPart(context, EXHIBITS_ART, 'spring-top', { x, y: baseY - length });
  const opening = 0.6 * getProgress(timeSec, releaseSec - 0.12, 0.3, 'out');
  for (const side of [-1, 1]) {
    drawArtPart(context, EXHIBITS_ART, 'clamp', {
      x: x + side * 100,
      y: GROUND_Y - 28,
      rotation: side * opening,
      flipX: side > 0,
    });
  }
}

/** Degul picks up the rice ball at `mealSec`, eats it in bites and jumps. */
export function drawRiceBallExhibit(
  frame: Frame,
  mealSec: number,
  pose: Partial<DegulPose> = {},
): void {
  const { context, timeSec } = frame;
  const eatSec = mealSec + RICE_BALL_LIFT_SEC;
  const doneSec = eatSec + (BITE_COUNT - 1) * BITE_INTERVAL_SEC;
  const biteCount = clampValue(Math.ceil((timeSec - eatSec) / BITE_INTERVAL_SEC), 0, BITE_COUNT);
  const scale = 1 - biteCount / BITE_COUNT;
  const destination = { x: EATER.mouth.x + 12 * biteCount, y: EATER.mouth.y };
  const riceBall = getArcPoint(
    RICE_BALL,
    destination,
    getProgress(timeSec, mealSec, RICE_BALL_LIFT_SEC),
    40,
  );
  const grip = getProgress(timeSec, mealSec - 0.5, 0.5) - getProgress(timeSec, doneSec, 0.3);
  drawGroundShadow(frame, { x: RICE_BALL.x, y: GROUND_Y, width: 190 });
  drawArtPart(context, EXHIBITS_ART, 'table', { x: RICE_BALL.x, y: GROUND_Y });
  drawDegul(frame, {
    x: EATER.x,
    y: GROUND_Y,
    size: EATER.size,
    facing: -0.4,
    ...animateHops(timeSec, [doneSec + 0.4], 56),
    gesture: blendGestures(timeSec, [[doneSec, 'cheer']]),
    isTalking: frame.speaker === 'degul' || (timeSec > eatSec && timeSec < doneSec),
    leftHand: {
      x: riceBall.x + 26 * scale,
      y: riceBall.y + 40 * scale,
      shape: 'hold',
      weight: grip,
    },
    drawHeld: () => drawArtPart(context, EXHIBITS_ART, 'rice-ball', { ...riceBall, scale }),
    ...pose,
  });
}
